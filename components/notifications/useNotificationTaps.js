import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../contexts/ServicesContext.js';
import { useSosActions } from '../../contexts/SosContext.js';
import { parseNotificationId } from '../../domain/notifications.js';
import { openRoute } from '../../utils/navigation.js';
import { useNotificationSources } from './useNotificationSources.js';

const ROUTES_BY_KIND = {
  insight: { name: 'Tabs', params: { screen: 'Home' } },
  adventure: { name: 'Adventure' },
  worry: { name: 'WorryList', params: { status: 'open' } },
  practice: { name: 'BreathingExercise', params: { exerciseId: 'paced' } },
};

/** A delivered notification can be tapped after its check was taken. */
function getGad7Route(checkpoint, gad7Schedule) {
  const isOpen = gad7Schedule.some(
    (entry) => entry.checkpoint === checkpoint && ['due', 'missed'].includes(entry.status),
  );
  return isOpen ? { name: 'Gad7Questionnaire', params: { checkpoint } } : { name: 'Progress' };
}

export function useNotificationTaps() {
  const navigation = useNavigation();
  const { notifier } = useServices();
  const { openSkillPractice } = useSosActions();
  const sources = useNotificationSources();
  const hasSources = sources !== undefined;

  const handleTap = useEffectEvent((notificationId) => {
    const { kind, key } = parseNotificationId(notificationId);
    const { profile, gad7Schedule } = sources;
    if (!profile) {
      return;
    }
    if (profile.isPaused) {
      if (kind === 'practice') {
        openSkillPractice('breathe');
      }
      return;
    }
    const route = kind === 'gad7' ? getGad7Route(key, gad7Schedule) : ROUTES_BY_KIND[kind];
    if (route) {
      Keyboard.dismiss();
      openRoute(navigation, route.name, route.params);
    }
  });

  // The notifier holds a tap until there is a subscriber.
  useEffect(
    () => (hasSources ? notifier.subscribeToTaps((id) => handleTap(id)) : undefined),
    [notifier, hasSources],
  );
}
