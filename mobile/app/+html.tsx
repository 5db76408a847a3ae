import { ScrollViewStyleReset } from 'expo-router/html';
import type { PropsWithChildren, ReactElement } from 'react';
import { colors, fonts } from '@/constants/theme';
import { MARK_RETURNING_SCRIPT } from '@/lib/device/returning-mark';

const fontFiles = Object.values(fonts).map((family) => ({ family, url: `/fonts/${family}.woff2` }));

const pageStyle = [
  ...fontFiles.map(({ family, url }) => `@font-face{font-family:${family};src:url(${url});font-display:swap}`),
  `body{background:${colors.ground};-webkit-font-smoothing:antialiased}`,
  `:focus-visible{outline:2px solid ${colors.ink};outline-offset:2px}`,
  // Fields show focus on the border around the input.
  'input:focus-visible,textarea:focus-visible{outline:none}',
].join('');

/** The document around every statically rendered web page. */
export default function Document({ children }: PropsWithChildren): ReactElement {
  return (
    <html lang="en-IN">
      <head>
        <meta charSet="utf-8" />
        <meta
          name="viewport"
          content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
        />
        <meta name="theme-color" content={colors.brand} />
        <meta name="description" content="Chicken and mutton dishes, cooked fresh and tracked live to your door." />
        {fontFiles.map(({ url }) => (
          <link key={url} rel="preload" href={url} as="font" type="font/woff2" crossOrigin="" />
        ))}
        <ScrollViewStyleReset />
        <style dangerouslySetInnerHTML={{ __html: pageStyle }} />
      </head>
      <body>
        {children}
        <script dangerouslySetInnerHTML={{ __html: MARK_RETURNING_SCRIPT }} />
      </body>
    </html>
  );
}
