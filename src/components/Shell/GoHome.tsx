import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

export const GoHome = (): ReactNode => <Redirect href="/" />;
