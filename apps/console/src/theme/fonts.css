/* Each face is fetched only when a page first shows one of its characters. */
@font-face {
  font-family: Nunito;
  font-weight: 200 1000;
  font-display: swap;
  src: url('@fontsource-variable/nunito/files/nunito-latin-wght-normal.woff2');
  unicode-range: U+0000-00FF, U+2000-206F, U+20AC, U+2212;
}

@font-face {
  font-family: Nunito;
  font-weight: 200 1000;
  font-display: swap;
  src: url('@fontsource-variable/nunito/files/nunito-latin-ext-wght-normal.woff2');
  unicode-range: U+0100-02FF, U+1E00-1EFF, U+20A0-20AB, U+20AD-20C0;
}

@font-face {
  font-family: 'Noto Nastaliq Urdu';
  /* It is drawn much larger than Latin text of the same size. */
  size-adjust: 92%;
  font-weight: 400 700;
  font-display: swap;
  src: url('@fontsource-variable/noto-nastaliq-urdu/files/noto-nastaliq-urdu-arabic-wght-normal.woff2');
  unicode-range: U+0600-06FF, U+0750-077F, U+FB50-FDFF, U+FE70-FEFC;
}

@font-face {
  font-family: 'Noto Naskh Arabic';
  font-weight: 400 700;
  font-display: swap;
  src: url('@fontsource-variable/noto-naskh-arabic/files/noto-naskh-arabic-arabic-wght-normal.woff2');
  unicode-range: U+0600-06FF, U+0750-077F, U+FB50-FDFF, U+FE70-FEFC;
}
