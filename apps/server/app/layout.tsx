import '@fontsource-variable/inter/wght.css';
import './theme.css';
import './layout.css';
import './controls.css';
import type { Metadata } from 'next';
import type { ReactElement, ReactNode } from 'react';

export const metadata: Metadata = {
  title: { template: '%s · Hardhat Ready', default: 'Hardhat Ready' },
  icons: '/logo.svg',
  robots: { index: false },
};

export default function RootLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <html lang="en-GB">
      <body>{children}</body>
    </html>
  );
}
