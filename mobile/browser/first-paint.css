/*
 * The server's first paint, with the measures of components/topics. The build supplies each colour and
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
    padding: 24px 16px;
    .name {
      margin-left: 12px;
    }
  }
  main {
    display: flex;
    flex-direction: column;
    width: 100%;
  }
  button {
    border: 0;
    background: none;
    cursor: pointer;
  }
  a:active,
  button:active,
  .tapped {
    opacity: 0.65;
  }

  /* Icons are clipped, since a browser builds a whole document for each SVG image. */
  .tabs a::before,
  .back::before,
  .chips > button::before,
  .introduction button::before,
  .art::before,
  .opinions a::after,
  .pinned small::after {
    content: '';
    display: block;
    flex: none;
    width: 24px;
    height: 24px;
    margin: calc((var(--icon, 24) - 24) * 0.5px);
    background: currentColor;
    clip-path: var(--glyph);
    scale: calc(var(--icon, 24) / 24);
  }

  .tabs a {
    display: flex;
    align-items: center;
  }
  main .tabs {
    display: flex;
    flex: 0 0 61px;
    margin-top: auto;
    border-top: 1px solid var(--hairline);
    font: var(--chip);
    a {
      flex: auto;
      flex-direction: column;
      justify-content: center;
      gap: 4px;
    }
    a::before {
      margin: 2px 16px 0;
    }
    a + a {
      color: var(--muted);
    }
  }
  aside .tabs {
    display: grid;
    gap: 4px;
    margin-top: 24px;
    font: var(--button);
    a {
      gap: 12px;
      padding: 14px 16px;
    }
    a + a {
      color: var(--ink);
      font: var(--label);
    }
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
    flex: none;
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
  header .name :first-child {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  header .name :last-child {
    display: none;
  }
  header .back {
    --glyph: var(--glyph-back);
    position: absolute;
    padding: 15px 14px;
  }
  .chips {
    --glyph: var(--glyph-filter);
    --icon: 16;
    display: flex;
    gap: 8px;
    padding: 0 0 8px 16px;
    p {
      display: flex;
      gap: 8px;
      overflow-x: auto;
      padding: 0 16px 0 8px;
      border-left: 1px solid var(--hairline);
      scroll-padding-left: 64px;
      scrollbar-width: none;
    }
    button {
      display: flex;
      flex: none;
      align-items: center;
      gap: 8px;
      padding: 13px 16px;
      border-radius: 10px;
      background: var(--accentSoft);
      color: var(--accent);
      font: var(--hintStrong);
    }
    > button {
      padding-left: 8px;
    }
    .chosen {
      background: var(--accent);
      color: var(--onAccent);
    }
  }
  .introduction {
    --glyph: var(--glyph-close);
    display: flex;
    align-items: center;
    padding: 2px 4px 2px 16px;
    background: var(--accentSoft);
    font: var(--hint);
    p {
      flex: 1;
    }
    button {
      padding: 10px;
      color: var(--muted);
    }
    span {
      display: none;
    }
    &:has(.tapped) {
      display: none;
    }
  }

  .topic {
    display: contents;
  }
  /* Any text may name a source, and only the app knows which ones this reader has revealed. */
  &.argument-first .topic :is(.summary, [role='note'] p, [role='note'], li div, .opinions div) {
    visibility: hidden;
  }
  article {
    flex: 1;
    overflow-y: auto;
    padding: 12px 16px;
  }
  figure {
    position: relative;
    display: grid;
    place-items: end;
    overflow: hidden;
    min-height: var(--cover-phone);
    margin-bottom: 4px;
    border-radius: 16px;
    background: var(--card);
    color: var(--cover-ink);
    &.art {
      --icon: 52;
      place-items: center;
      background: var(--art) center / cover;
    }
    img {
      position: absolute;
      width: 100%;
      height: 100%;
      object-fit: cover;
      color: var(--muted);
    }
  }
  figcaption {
    position: relative;
    padding: 4px 12px;
    border-top-left-radius: 10px;
    background: var(--credit-ground);
    font: var(--chip);
  }
  .labels {
    display: flex;
    flex-wrap: wrap;
    align-content: center;
    align-items: center;
    gap: 4px 8px;
    padding: 8px 0;
    min-height: 44px;
    margin-right: 80px;
    color: var(--muted);
    font: var(--hintStrong);
    b {
      padding: 4px 12px;
      border-radius: 10px;
      background: var(--accentSoft);
      color: var(--accent);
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

  .opinions {
    --glyph: var(--glyph-chevronRight);
    --icon: 20;
    border: 1px solid var(--cardBorder);
    border-radius: 16px;
    a {
      display: flex;
      align-items: center;
      gap: 12px;
      padding: 16px;
      color: var(--muted);
    }
    a + a {
      border-top: 1px solid var(--cardBorder);
    }
    a::before {
      content: '';
      align-self: stretch;
      width: 4px;
      border-radius: 2px;
      background: var(--side);
    }
    div {
      display: grid;
      flex: 1;
      gap: 2px;
    }
    b {
      color: var(--side);
      font: var(--overline);
      letter-spacing: var(--overline-tracking);
      text-transform: uppercase;
    }
    p {
      color: var(--ink);
      font: var(--bodyStrong);
    }
  }
  small {
    font: var(--hint);
  }
  .pinned {
    --glyph: var(--glyph-arrowRight);
    --icon: 16;
    display: flex;
    align-items: center;
    gap: 8px;
    min-height: 56px;
    margin: 8px 16px;
    padding: 8px 12px 8px 16px;
    border-radius: 16px;
    background: var(--accent);
    color: var(--onAccent);
    font: var(--button);
    div {
      flex: 1;
    }
    small {
      display: flex;
      align-items: center;
      gap: 4px;
    }
    p {
      display: flex;
      justify-content: space-between;
      width: 42%;
      padding: 8px;
      border-radius: 16px;
      background: var(--canvas)
        linear-gradient(90deg, var(--trackLeft), var(--trackMiddle), var(--trackRight)) center /
        calc(100% - 24px) 4px no-repeat;
    }
    i {
      padding: 6px;
      border: 2px solid var(--side);
      border-radius: 8px;
      background: var(--canvas);
    }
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
    .chips {
      margin-right: 44px;
    }
    figure {
      min-height: var(--cover-roomy);
    }
  }

  @media (height < 700px) {
    .topic h1 {
      font: var(--cardTitle);
      letter-spacing: var(--cardTitle-tracking);
    }
    figure {
      min-height: var(--cover-short);
    }
  }

  /* The place of the app's right rail. */
  @media (min-width: 1240px) {
    padding-right: 316px;
  }
  @media (height < 500px) and (width > 500px) {
    figure,
    .pinned,
    .introduction {
      display: none;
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
    main .tabs {
      display: none;
    }
  }
}
