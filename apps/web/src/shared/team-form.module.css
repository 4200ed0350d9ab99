.form {
  display: inline-flex;
  gap: 3px;
  vertical-align: middle;
}

.result {
  display: grid;
  place-items: center;
  width: 20px;
  height: 20px;
  border-radius: 6px;
  color: var(--color-on-kit);
  font-size: 11px;
  font-weight: 600;
}
