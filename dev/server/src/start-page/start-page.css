body {
  margin: 0;
  background: #d9ded8;
  color: #101613;
  font:
    14px/1.45 system-ui,
    sans-serif;
  accent-color: #0b6b3a;
}
main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 32px;
  padding: 16px 24px;
}
aside {
  width: 300px;
}
h1 {
  margin: 8px 0;
  font-size: 32px;
}
h2 {
  margin: 24px 0 8px;
  font-size: 17px;
}
ol {
  padding-left: 20px;
}
a {
  color: #0b6b3a;
  font-weight: 600;
}
button,
label,
input[type='text'] {
  padding: 5px 10px;
  border: 0;
  border-radius: 99px;
  background: white;
  color: inherit;
  font: inherit;
  font-size: 13px;
  cursor: pointer;
}
button::first-letter {
  text-transform: uppercase;
}
button[aria-pressed='true'],
.primary {
  background: #0b6b3a;
  color: white;
  font-weight: 600;
}
.primary {
  width: 100%;
  padding: 12px;
  border-radius: 12px;
  font-size: 14px;
}
.inbox {
  margin: 0;
  padding: 0;
  border-radius: 16px;
  background: white;
  list-style: none;
  li {
    padding: 10px 16px;
  }
  li + li {
    border-top: 1px solid #e4e8e3;
  }
  small {
    display: block;
    color: #5b665f;
    overflow-wrap: anywhere;
  }
}
.phone {
  display: grid;
  align-content: start;
  gap: 10px;
  width: 391px;
}
.chips {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 6px;
}
iframe {
  width: 375px;
  height: clamp(640px, 100vh - 290px, 812px);
  border: 8px solid #101613;
  border-radius: 28px;
  background: #f2f4f1;
}
