@font-face {
  font-family: 'Nunito-Regular';
  src: url('../../src/assets/fonts/Nunito-Regular.ttf');
}

@font-face {
  font-family: 'Nunito-Bold';
  src: url('../../src/assets/fonts/Nunito-Bold.ttf');
}

@font-face {
  font-family: 'Nunito-ExtraBold';
  font-weight: 800;
  src: url('../../src/assets/fonts/Nunito-ExtraBold.ttf');
}

@font-face {
  font-family: 'Nunito-Black';
  src: url('../../src/assets/fonts/Nunito-Black.ttf');
}

@font-face {
  font-family: 'GothicA1-Regular';
  src: url('../../src/assets/fonts/GothicA1-Regular.ttf');
}

@font-face {
  font-family: 'GothicA1-Bold';
  src: url('../../src/assets/fonts/GothicA1-Bold.ttf');
}

@font-face {
  font-family: 'GothicA1-Black';
  src: url('../../src/assets/fonts/GothicA1-Black.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

/* A phone falls back to its system font for Hangul in Nunito text. */
@font-face {
  font-family: 'Nunito-Regular';
  src: url('../../src/assets/fonts/GothicA1-Regular.ttf');
  unicode-range: U+AC00-D7AF;
}

@font-face {
  font-family: 'Nunito-Bold';
  src: url('../../src/assets/fonts/GothicA1-Bold.ttf');
  unicode-range: U+AC00-D7AF;
}

@font-face {
  font-family: 'Nunito-ExtraBold';
  font-weight: 800;
  src: url('../../src/assets/fonts/GothicA1-Bold.ttf');
  unicode-range: U+AC00-D7AF;
}

@font-face {
  font-family: 'Nunito-Black';
  src: url('../../src/assets/fonts/GothicA1-Black.ttf');
  unicode-range: U+AC00-D7AF;
}
