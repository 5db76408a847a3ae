import Head from 'expo-router/head';
import type { ReactElement } from 'react';

export function PageTitle({ title }: { title?: string }): ReactElement {
  return (
    <Head>
      <title>{title ? `${title} · Chicken Mutton` : 'Chicken Mutton Delivery'}</title>
    </Head>
  );
}
