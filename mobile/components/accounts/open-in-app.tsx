import type { ReactNode } from 'react';

/** Only the link's web page has an app to hand over to. */
export const OpenInApp: (props: { token: string }) => ReactNode = () => null;
