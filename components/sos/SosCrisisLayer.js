import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountryListView } from '../crisis/CountryListView.js';
import { CrisisFallbackView } from '../crisis/CrisisFallbackView.js';
import { CrisisView } from '../crisis/CrisisView.js';
import { SafetyPlanView } from '../safetyPlan/SafetyPlanView.js';
import { CrashBoundary } from '../startup/CrashBoundary.js';
import { useIsDarkScheme } from '../ui/index.js';
import { SosBackHandler } from './SosBackHandler.js';
import { FloatingSosLauncher } from './SosLauncher.js';

/** Covers the session, which keeps running underneath. Its SOS button returns to the session. */
export function SosCrisisLayer({ onClose }) {
  const isDarkScheme = useIsDarkScheme();
  const [viewName, setViewName] = useState('crisis');
  const goBack = viewName === 'crisis' ? onClose : () => setViewName('crisis');

  return (
    <View collapsable={false} style={StyleSheet.absoluteFill} onAccessibilityEscape={goBack}>
      <StatusBar style={isDarkScheme ? 'light' : 'dark'} />
      <SosBackHandler onBack={goBack} />
      <CrashBoundary key={viewName} fallback={<CrisisFallbackView onClose={goBack} />}>
        {viewName === 'crisis' && (
          <CrisisView
            onClose={goBack}
            onCountryPress={() => setViewName('country')}
            onSafetyPlanPress={() => setViewName('safetyPlan')}
          />
        )}
        {viewName === 'country' && <CountryListView onClose={goBack} />}
        {viewName === 'safetyPlan' && <SafetyPlanView onClose={goBack} />}
      </CrashBoundary>
      <FloatingSosLauncher onPress={onClose} accessibilityHint="Returns to your session" />
    </View>
  );
}
