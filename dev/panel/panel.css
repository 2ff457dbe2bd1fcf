body {
  margin: 0;
  background: #e6e4f2;
  color: #1c1748;
  font:
    14px system-ui,
    sans-serif;
}

main {
  display: flex;
  align-items: flex-start;
  gap: 24px;
  padding: 16px;
}

aside {
  flex: none;
  width: 320px;
}

h1 {
  margin: 0;
  font-size: 18px;
}

fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 10px 0;
  border: 1px solid #c5bde8;
  border-radius: 12px;
}

legend {
  font-weight: 600;
}

label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 100%;
}

select,
input {
  box-sizing: border-box;
  width: 180px;
}

button,
select,
input {
  padding: 4px 8px;
  font: inherit;
}

iframe {
  flex: none;
  border: 2px solid #1c1748;
  border-radius: 12px;
}
