.article {
  max-width: 680px;
  padding-top: 32px;
  font-size: 1rem;
  line-height: 1.6;
}
