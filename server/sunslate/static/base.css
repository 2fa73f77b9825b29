@font-face {
  font-family: Metropolis;
  font-weight: 500;
  src: url('fonts/Metropolis-Medium.otf');
}

@font-face {
  font-family: Metropolis;
  font-weight: 700;
  src: url('fonts/Metropolis-Bold.otf');
}

@font-face {
  font-family: Poppins;
  font-weight: 500;
  src: url('fonts/Poppins-Medium.ttf');
  unicode-range: U+0900-097F;
}

@font-face {
  font-family: Poppins;
  font-weight: 700;
  src: url('fonts/Poppins-Bold.ttf');
  unicode-range: U+0900-097F;
}

:root {
  --ink: #1a1a2e;
  --accent: #ffd700;
  --background: #faf9f5;
  --surface: #ffffff;
  --border: #d3d0c4;
  --text: #1a1a2e;
  --secondary-text: #5f6072;
  --error: #c0262d;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  color: var(--text);
  font:
    500 16px/1.45 Metropolis,
    Poppins,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 28px;
  line-height: 1.3;
}

p,
small {
  color: var(--secondary-text);
}

.button {
  padding: 13px 24px;
  border: 0;
  border-radius: 12px;
  background: var(--text);
  color: var(--surface);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.65;
}

.button.accent {
  background: var(--accent);
  color: var(--ink);
}
