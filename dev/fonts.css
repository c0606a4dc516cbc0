@font-face {
  font-family: 'Sora-Regular';
  src: url('../src/assets/generated/fonts/Sora-Regular.ttf');
}
@font-face {
  font-family: 'Sora-SemiBold';
  src: url('../src/assets/generated/fonts/Sora-SemiBold.ttf');
}
@font-face {
  font-family: 'Sora-Bold';
  src: url('../src/assets/generated/fonts/Sora-Bold.ttf');
}
@font-face {
  font-family: 'ReadexPro-Regular';
  src: url('../src/assets/generated/fonts/ReadexPro-Regular.ttf');
}
@font-face {
  font-family: 'ReadexPro-SemiBold';
  src: url('../src/assets/generated/fonts/ReadexPro-SemiBold.ttf');
}
@font-face {
  font-family: 'ReadexPro-Bold';
  src: url('../src/assets/generated/fonts/ReadexPro-Bold.ttf');
}
@font-face {
  font-family: 'kfgqpchafsuthmanicscript-Reg';
  src: url('../src/assets/generated/fonts/kfgqpchafsuthmanicscript-Reg.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
