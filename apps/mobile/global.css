@tailwind base;
@tailwind components;
@tailwind utilities;

/* For the browser. A phone has no such elements, and skips their rules. */
@layer base {
  html,
  body,
  #root {
    height: 100%;
  }
  body {
    margin: 0;
    overflow: hidden;
    overscroll-behavior: none;
    background: theme('colors.page');
    font-family: theme('fontFamily.sans');
    -webkit-text-size-adjust: 100%;
    -webkit-tap-highlight-color: transparent;
  }
  #root {
    display: flex;
  }

  /* React Native's defaults. */
  div,
  button,
  span,
  input,
  textarea,
  select {
    box-sizing: border-box;
    min-width: 0;
    margin: 0;
    border: 0 solid;
  }
  div,
  button {
    display: flex;
    flex-direction: column;
    flex-shrink: 0;
    align-items: stretch;
    min-height: 0;
  }
  select {
    font-family: inherit;
  }
  span {
    white-space: pre-wrap;
    overflow-wrap: break-word;
  }
  button {
    padding: 0;
    background: none;
    color: inherit;
    font: inherit;
    text-align: left;
    cursor: pointer;
    user-select: none;
    touch-action: manipulation;
    /* Without this, each change of opacity lays the page out again. */
    isolation: isolate;
  }
  button:disabled {
    cursor: default;
  }
  /* A sheet's scrim takes the focus, and no key can reach it. */
  [tabindex='-1'] {
    outline: none;
  }
  /* A button keeps a touch when its content is redrawn under the finger. */
  button > * {
    pointer-events: none;
  }
}

@layer components {
  /* Areas that a sideways slide doesn't scroll: the bench, and a row that is swiped. */
  div.still,
  div.swiped {
    touch-action: pan-y;
  }
  /* An area that the app drags by itself. */
  div.dragged {
    touch-action: none;
  }
  span.tabular {
    font-variant-numeric: tabular-nums;
    white-space: nowrap;
  }
  span.one-line {
    max-width: 100%;
    overflow: clip;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  span.glyph {
    flex-shrink: 0;
    width: 1em;
    height: 1em;
    font-family: ionicons;
    line-height: 1;
    user-select: none;
  }
}

@layer utilities {
  /* As on a phone, it only clips. A browser then keeps no scroll state for it, and repaints it alone. */
  div.overflow-hidden,
  button.overflow-hidden {
    overflow: clip;
    isolation: isolate;
  }
}
