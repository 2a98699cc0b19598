@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  html,
  body,
  #root {
    height: 100%;
  }
  body {
    overflow: hidden;
    overscroll-behavior: none;
    background: theme('colors.page');
    -webkit-tap-highlight-color: transparent;
  }
  #root {
    display: flex;
  }
}
