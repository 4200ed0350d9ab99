.position[data-qualifying='true']::before {
  content: '';
  position: absolute;
  left: 0;
  width: 3px;
  height: 36px;
  margin-top: -7px;
  border-radius: 2px;
  background: var(--color-primary);
}
