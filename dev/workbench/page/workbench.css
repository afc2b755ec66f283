body {
  margin: 0;
  font:
    13px 'Inter Variable',
    sans-serif;
  color: #ecedee;
  background: #0a0a0a;
  accent-color: #f2a93b;
}
main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 24px;
  padding: 16px 24px;
}
aside {
  width: 250px;
  display: grid;
  gap: 8px;
}
h1 {
  margin: 0;
  font-size: 18px;
  color: #f2a93b;
}
h2 {
  margin: 16px 0 0;
  font-size: 12px;
  text-transform: uppercase;
}
h2,
small {
  color: #9ba1a6;
}
label {
  display: flex;
  align-items: center;
  gap: 6px;
}
select {
  margin-left: auto;
}
p {
  display: grid;
  margin: 0;
  padding: 8px;
  border-radius: 8px;
  background: #1e1e1e;
}
iframe {
  border: 6px solid #2a2a2c;
  border-radius: 16px;
}
.phone {
  width: 390px;
  height: 844px;
}
.speech {
  width: 402px;
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 6px;
  margin-top: 6px;
}
.walls {
  flex: 1;
  min-width: 420px;
  max-width: 660px;
  display: grid;
  gap: 16px;
}
.walls iframe {
  box-sizing: border-box;
  width: 100%;
  aspect-ratio: 16 / 10;
}
