import 'expo-router/entry';
import { startApp } from '@/store/start';

// Outside React, so that the live connection does not depend on a screen being mounted.
startApp();
