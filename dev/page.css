/* Each file claims every weight, so that the browser never thickens it further. */
@font-face {
  font-family: 'NotoSansJP-Regular';
  font-weight: 100 900;
  src: url('../node_modules/@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf');
}

@font-face {
  font-family: 'NotoSansJP-Bold';
  font-weight: 100 900;
  src: url('../node_modules/@expo-google-fonts/noto-sans-jp/700Bold/NotoSansJP_700Bold.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  font-weight: 100 900;
  src: url('../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}

html {
  color-scheme: light dark;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
  -webkit-touch-callout: none;
}

/* Every scroll container starts afresh, so double-tap zoom is turned off on each element. */
* {
  touch-action: manipulation;
}

#root {
  display: flex;
  flex-direction: column;
}

.notice {
  max-width: 28em;
  margin: auto;
  padding: 24px;
  font:
    17px/1.6 'NotoSansJP-Regular',
    sans-serif;
  text-align: center;
}

.viewfinder {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

/* Unlike a phone, react-native-web subtracts a positioned list's scroll when it measures a row, which misplaces drags. */
#root [data-testid='item-list'] {
  position: static;
  transform: none;
}
