/*
 * The server's first paint, with the measures of components/topic. The build supplies each colour and
 * type style as a variable, and a browser test holds the two layouts together.
 */
html {
  background: var(--canvas);
}

#first-paint {
  position: fixed;
  inset: 0;
  z-index: 1;
  display: flex;
  justify-content: center;
  background: var(--canvas);
  color: var(--ink);
  font: var(--body);
  overflow-wrap: anywhere;

  /* Until the saved filter has had its say. */
  &:not(.fitted) {
    visibility: var(--unfitted, hidden);
  }
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  [dir] {
    white-space: pre-wrap;
  }
  b {
    font-weight: inherit;
  }
  a {
    color: var(--accent);
    text-decoration: none;
  }

  aside {
    display: none;
    width: 252px;
    padding: 24px 28px;
  }
  main {
    display: flex;
    flex-direction: column;
    width: 100%;
  }
  &[data-screen='topics'] main::after {
    content: '';
    flex: 0 0 60px;
    margin-top: auto;
    border-top: 1px solid var(--hairline);
  }

  header {
    border-bottom: 1px solid var(--hairline);
  }
  .name,
  .title {
    display: flex;
    align-items: center;
    font: var(--section);
    letter-spacing: var(--section-tracking);
  }
  .title {
    justify-content: center;
    height: 55px;
  }
  .name::before {
    content: '';
    width: 24px;
    height: 24px;
    margin-right: 8px;
    background: var(--mark) center / contain no-repeat;
  }
  aside .name::before {
    width: 28px;
    height: 28px;
    margin-right: 12px;
  }
  header .name {
    height: 44px;
    margin: 4px 16px 0;
  }
  header .name :last-child {
    display: none;
  }
  .chips {
    display: flex;
    gap: 8px;
    padding: 0 16px 4px;
    b {
      padding: 13px 16px;
      border-radius: 10px;
      background: var(--accentSoft);
      color: var(--accent);
      font: var(--hintStrong);
    }
    :first-child {
      padding-left: 32px;
    }
  }

  article {
    flex: 1;
    overflow-y: auto;
    padding: 4px 16px 24px;
  }
  .labels {
    display: flex;
    flex-wrap: wrap;
    align-content: center;
    align-items: center;
    gap: 4px 8px;
    padding: 8px 0;
    min-height: 44px;
    margin-right: 36px;
    color: var(--muted);
    font: var(--hintStrong);
    b {
      padding: 4px 12px;
      border-radius: 10px;
      background: var(--accent);
      color: var(--onAccent);
      font: var(--chip);
    }
    .sample {
      background: var(--warningSoft);
      color: var(--warning);
    }
  }
  h1 {
    color: var(--accent);
    font: var(--topicTitle);
    letter-spacing: var(--topicTitle-tracking);
  }
  .summary {
    margin-top: 8px;
  }
  [role='note'] {
    display: grid;
    gap: 2px;
    margin-top: 12px;
    padding: 12px;
    border-radius: 12px;
    background: var(--warningSoft);
    font: var(--hint);
    b {
      color: var(--warning);
      font: var(--hintStrong);
    }
  }
  h2 {
    margin: 24px 0 8px;
    font: var(--cardTitle);
    letter-spacing: var(--cardTitle-tracking);
  }

  ol {
    border: 1px solid var(--cardBorder);
    border-radius: 16px;
    background: var(--card);
    counter-reset: fact;
  }
  li {
    display: flex;
    align-items: flex-start;
    gap: 12px;
    padding: 12px 16px;
    & + li {
      border-top: 1px solid var(--cardBorder);
    }
    &::before {
      content: counter(fact);
      counter-increment: fact;
      flex: 0 0 24px;
      border-radius: 12px;
      background: var(--accent);
      color: var(--onAccent);
      font: var(--chip);
      line-height: 24px;
      text-align: center;
    }
    div {
      flex: 1;
    }
    a {
      display: flex;
      align-items: center;
      width: fit-content;
      min-height: 44px;
      margin: -8px 0 -12px;
      padding-right: 20px;
      font: var(--hintStrong);
    }
  }

  .track {
    display: flex;
    align-items: center;
    justify-content: space-around;
    height: 16px;
    margin: 12px 0 8px;
    border-radius: 8px;
    background: linear-gradient(90deg, var(--trackLeft), var(--trackMiddle), var(--trackRight));
    span {
      width: 24px;
      height: 24px;
      border: 1.5px solid var(--outline);
      border-radius: 12px;
      background: var(--raised);
    }
  }
  .ends {
    display: flex;
    justify-content: space-between;
    color: var(--position1);
    font: var(--hintStrong);
    :last-child {
      color: var(--position4);
    }
  }
  .button {
    display: grid;
    place-items: center;
    min-height: 52px;
    margin-top: 12px;
    border-radius: 16px;
    background: var(--accent);
    color: var(--onAccent);
    font: var(--button);
  }
  .notice {
    margin-top: 16px;
    color: var(--muted);
    font: var(--hint);
    text-align: center;
  }

  @media (min-width: 700px) {
    header .name {
      margin: 16px 16px 4px;
    }
    main {
      width: 642px;
      border-inline: 1px solid var(--hairline);
    }
    h1 {
      font: var(--pageTitle);
      letter-spacing: var(--pageTitle-tracking);
    }
  }

  @media (min-width: 1080px) {
    aside,
    header .name :last-child {
      display: block;
    }
    header .name {
      font: var(--cardTitle);
      letter-spacing: var(--cardTitle-tracking);
    }
    header .name::before,
    header .name :first-child,
    &[data-screen] main::after {
      display: none;
    }
  }
}
