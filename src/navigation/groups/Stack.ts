import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { MainStackParamList } from '../types';

/** The main stack. Each file of this directory declares one area's screens and parameters. */
export const Stack = createNativeStackNavigator<MainStackParamList>();
