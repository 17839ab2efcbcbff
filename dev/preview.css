/* In a desktop browser, shows the app at the size of a phone. */
@media (min-width: 600px) {
  html {
    display: grid;
    place-items: center;
    background: #dbe4ec;
  }

  html body {
    width: 390px;
    height: min(844px, 96vh);
    border-radius: 32px;
    box-shadow: 0 12px 48px rgb(15 23 42 / 25%);
    /* Also confines sheets, which have a fixed position. */
    contain: paint;
  }
}
