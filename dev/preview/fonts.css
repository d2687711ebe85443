/* The app's fonts, under the names they have on a phone. */
@font-face {
  font-family: BricolageGrotesque-Bold;
  src: url('@expo-google-fonts/bricolage-grotesque/700Bold/BricolageGrotesque_700Bold.ttf');
}
@font-face {
  font-family: SchibstedGrotesk-Regular;
  src: url('@expo-google-fonts/schibsted-grotesk/400Regular/SchibstedGrotesk_400Regular.ttf');
}
@font-face {
  font-family: SchibstedGrotesk-Medium;
  src: url('@expo-google-fonts/schibsted-grotesk/500Medium/SchibstedGrotesk_500Medium.ttf');
}
@font-face {
  font-family: SchibstedGrotesk-SemiBold;
  src: url('@expo-google-fonts/schibsted-grotesk/600SemiBold/SchibstedGrotesk_600SemiBold.ttf');
}
@font-face {
  font-family: Pretendard-Bold;
  src: url('pretendard/dist/web/static/woff2/Pretendard-Bold.woff2');
}
@font-face {
  font-family: Pretendard-Regular;
  src: url('pretendard/dist/web/static/woff2/Pretendard-Regular.woff2');
}
@font-face {
  font-family: Pretendard-Medium;
  src: url('pretendard/dist/web/static/woff2/Pretendard-Medium.woff2');
}
@font-face {
  font-family: Pretendard-SemiBold;
  src: url('pretendard/dist/web/static/woff2/Pretendard-SemiBold.woff2');
}

/* A phone has a system font for Hangul inside English text. A computer may have none. */
@font-face {
  font-family: BricolageGrotesque-Bold;
  src: url('pretendard/dist/web/static/woff2/Pretendard-Bold.woff2');
  unicode-range: U+20A9, U+3130-318F, U+AC00-D7A3;
}
@font-face {
  font-family: SchibstedGrotesk-Regular;
  src: url('pretendard/dist/web/static/woff2/Pretendard-Regular.woff2');
  unicode-range: U+20A9, U+3130-318F, U+AC00-D7A3;
}
@font-face {
  font-family: SchibstedGrotesk-Medium;
  src: url('pretendard/dist/web/static/woff2/Pretendard-Medium.woff2');
  unicode-range: U+20A9, U+3130-318F, U+AC00-D7A3;
}
@font-face {
  font-family: SchibstedGrotesk-SemiBold;
  src: url('pretendard/dist/web/static/woff2/Pretendard-SemiBold.woff2');
  unicode-range: U+20A9, U+3130-318F, U+AC00-D7A3;
}
