/* An opinion's first paint, with the measures of components/spectrum. It builds on first-paint.css. */
#first-paint[data-screen='spectrum'] {
  /* Any of this text may name a source, and only the app can take those out. */
  &.argument-first :is(h1, article > *) {
    visibility: hidden;
  }

  header {
    display: flex;
    flex: none;
    align-items: center;
    min-height: 52px;
    padding: 0 48px 0 4px;
    border: 0;
  }
  header .back {
    position: static;
    padding: 10px;
  }
  h1 {
    display: -webkit-box;
    flex: 1;
    margin: 0 8px 0 0;
    overflow: hidden;
    font: var(--button);
    letter-spacing: var(--button-tracking);
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }
  .facts {
    padding: 8px 12px;
    border-block: 5px solid transparent;
    border-radius: 17px / 22px;
    background: var(--accentSoft) padding-box;
    font: var(--hintStrong);
  }

  .bar {
    display: grid;
    grid-template-columns: 1fr 1fr;
    padding: 0 16px;
    > a {
      display: flex;
      align-items: center;
      gap: 6px;
      min-height: 44px;
      margin-top: -12px;
      color: var(--position1);
      font: var(--hintStrong);
    }
    > a:last-child {
      justify-content: end;
      color: var(--position4);
    }
  }
  .stops {
    position: relative;
    display: flex;
    grid-column: span 2;
    justify-content: space-between;
    margin: 0 -6px;
    height: 44px;
    &::before {
      content: '';
      position: absolute;
      inset: 14px 6px;
      border-radius: 8px;
      background: linear-gradient(90deg, var(--trackLeft), var(--trackMiddle), var(--trackRight));
    }
    a {
      position: relative;
      display: grid;
      width: 44px;
      place-items: center;
    }
    a::before {
      content: '';
      width: 8px;
      height: 8px;
      border-radius: 8px;
      background: white;
    }
    [aria-current='page']::before {
      width: 10px;
      height: 24px;
      border: 2px solid var(--accent);
    }
  }

  article {
    flex: 1;
    margin: 0 16px 8px;
    padding: 16px;
    overflow-y: auto;
    border: 1px solid var(--cardBorder);
    border-radius: 24px;
    background: linear-gradient(color-mix(in srgb, var(--side) 16%, transparent), transparent 180px)
      var(--card);
  }
  .credits {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 4px 8px;
    color: var(--muted);
    font: var(--hint);
    b {
      margin-right: 4px;
      padding: 4px 12px;
      border-radius: 10px;
      background: var(--side);
      color: var(--canvas);
      font: var(--chip);
    }
    b + span {
      color: var(--ink);
      font: var(--hintStrong);
    }
  }
  article h2 {
    margin: 12px 0 0;
    font: var(--cardTitle);
    letter-spacing: var(--cardTitle-tracking);
  }
  ul li {
    display: flex;
    gap: 8px;
    padding: 12px 0 0;
    border: 0;
    &::before {
      all: unset;
      content: '•' / '';
      color: var(--side);
      scale: 1.4;
    }
  }
  .original {
    display: flex;
    align-items: center;
    gap: 12px;
    margin: 4px 0 -8px;
    color: var(--muted);
    font: var(--chip);
    a {
      padding: 10px 0;
      font: var(--bodyStrong);
    }
  }

  footer {
    display: grid;
    flex: 0 0 min(112px, 18vh);
    align-items: center;
    padding: 0 16px;
    a {
      padding: 15px 16px;
      border-radius: 16px;
      background: var(--accent);
      color: var(--onAccent);
      font: var(--button);
      text-align: center;
    }
  }

  @media (min-height: 700px) {
    article .short {
      font: var(--topicTitle);
      letter-spacing: var(--topicTitle-tracking);
    }
  }
  @media (min-width: 700px) and (min-height: 700px) {
    h1 {
      font: var(--section);
      letter-spacing: var(--section-tracking);
    }
    article {
      padding: 24px;
    }
    article h2 {
      margin: 16px 0 4px;
      font: var(--topicTitle);
      letter-spacing: var(--topicTitle-tracking);
    }
  }
}
