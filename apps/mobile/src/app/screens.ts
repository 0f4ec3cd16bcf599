import { LINKS } from '@weather/core';
import type { InterfacePhrases } from '@weather/languages/en/interface/index';
import type { ComponentType } from 'react';
import MainScreen from '../screens/main-screen';
import PlaceLinkScreen from '../screens/place-link-screen';
import type { Routes, ScreenProps } from '../screens/routes';
import { lazy } from './lazy';

interface ScreenEntry<Name extends keyof Routes> {
  path: string;
  component: ComponentType<ScreenProps<Name>>;
  /** The page's title on the web. Left out, it is the place's name. */
  title?(phrases: InterfacePhrases): string;
  /** Onboarding stands in for the screen until there is an active place. */
  needsPlace?: boolean;
}

const accountScreens = () => import('../screens/account-screens');

export const SCREENS: { [Name in keyof Routes]: ScreenEntry<Name> } = {
  Main: { path: '', component: MainScreen, needsPlace: true },
  PlaceLink: { path: LINKS.place, component: PlaceLinkScreen },
  Places: {
    path: '/search',
    component: lazy(() => import('../screens/places-screen')),
    title: ({ places }) => places.title,
  },
  Chat: {
    path: LINKS.chat,
    component: lazy(() => import('../screens/chat-screen')),
    title: ({ chat }) => chat.title,
    needsPlace: true,
  },
  Settings: {
    path: LINKS.settings,
    component: lazy(() => import('../screens/settings-screen')),
    title: ({ settings }) => settings.title,
  },
  Notifications: {
    path: LINKS.notifications,
    component: lazy(() => import('../screens/notifications-screen')),
    title: ({ summaries }) => summaries.title,
    needsPlace: true,
  },
  Language: {
    path: '/language',
    component: lazy(() => import('../screens/language-screen')),
    title: ({ settings }) => settings.language,
  },
  Credits: {
    path: '/credits',
    component: lazy(() => import('../screens/credits-screen')),
    title: ({ settings }) => settings.credits,
  },
  SignIn: {
    path: LINKS.signIn,
    component: lazy(async () => ({ default: (await accountScreens()).SignIn })),
    title: ({ account }) => account.signIn,
  },
  Passkeys: {
    path: LINKS.passkeys,
    component: lazy(async () => ({ default: (await accountScreens()).Passkeys })),
    title: ({ account }) => account.passkeys,
  },
  DeleteAccount: {
    path: LINKS.deleteAccount,
    component: lazy(async () => ({ default: (await accountScreens()).DeleteAccount })),
    title: ({ account }) => account.deleteAccount,
  },
  Privacy: {
    path: '/privacy',
    component: lazy(() => import('../screens/privacy-screen')),
    title: ({ account }) => account.privacy,
  },
  Timelapse: {
    path: '/timelapse',
    component: lazy(() => import('../screens/timelapse-screen')),
    title: ({ webcam }) => webcam.timelapse,
  },
  Warnings: {
    path: '/official-warnings',
    component: lazy(() => import('../screens/warnings-screen')),
    title: ({ warnings }) => warnings.title,
    needsPlace: true,
  },
};
