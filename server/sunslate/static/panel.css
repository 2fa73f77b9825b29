body {
  display: grid;
  min-height: 100vh;
  padding: 24px;
  background: linear-gradient(#fff176, #fff9c4 110px, var(--background) 300px);
}

@media (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;
    --background: #121217;
    --surface: #1e1e26;
    --border: #464655;
    --text: #f5f5f7;
    --secondary-text: #a9aab8;
    --error: #ff9a9e;
  }

  body {
    background: var(--background);
  }
}

main,
form {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

main {
  width: 100%;
  max-width: 400px;
  margin: auto;
  text-align: center;
}

img {
  align-self: center;
}

form {
  margin-top: 8px;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  text-align: start;
}

h2 {
  font-size: 16px;
  text-wrap: balance;
}

label {
  display: flex;
  flex-direction: column;
  gap: 6px;
  font-size: 14px;
}

small {
  font-size: 13px;
}

input {
  height: 52px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: none;
  color: inherit;
  font: inherit;
  font-size: 16px;
}

[role='alert'] {
  color: var(--error);
}

nav a {
  display: inline-block;
  padding: 12px;
  color: var(--secondary-text);
}
