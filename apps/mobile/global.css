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

@layer components {
  .box {
    position: relative;
    display: flex;
    flex-direction: column;
    flex-shrink: 0;
    align-items: stretch;
    min-width: 0;
    min-height: 0;
  }
  /* Without this, each change of opacity lays the page out again. */
  button.box {
    isolation: isolate;
  }
  /* A button keeps a touch when its content is redrawn under the finger. */
  .whole * {
    pointer-events: none;
  }
  /* An area that a sideways slide doesn't scroll, such as the bench. A phone has no div, and skips it. */
  div.still {
    touch-action: pan-y;
  }
  .copy {
    font-family: theme('fontFamily.sans');
    line-height: normal;
    white-space: pre-wrap;
    overflow-wrap: break-word;
    min-width: 0;
  }
  .glyph {
    flex-shrink: 0;
    width: 1em;
    height: 1em;
    font-family: ionicons;
    line-height: 1;
    user-select: none;
  }
}
