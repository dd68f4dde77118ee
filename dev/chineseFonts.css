/* A device picks a bold Chinese fallback for a bold Inter file. A browser needs to be told. */
@font-face {
  font-family: Inter_600SemiBold;
  src: local("PingFang SC Semibold"), local("Noto Sans CJK SC Bold"), local("Microsoft YaHei Bold");
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}
@font-face {
  font-family: Inter_700Bold;
  src: local("PingFang SC Semibold"), local("Noto Sans CJK SC Bold"), local("Microsoft YaHei Bold");
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}
