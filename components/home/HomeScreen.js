import { useRef } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../../contexts/ReducedMotionContext.js';
import { useAnimatedValue } from '../../hooks/useAnimatedValue.js';
import { useGad7Schedule } from '../../hooks/useGad7Schedule.js';
import { useHomeQuery } from '../../hooks/useHomeQuery.js';
import { PetRoom } from '../pet/PetRoom.js';
import { QueryView, Screen, useStyles } from '../ui/index.js';
import { HomeSections } from './HomeSections.js';
import { HomeSkeleton } from './HomeSkeleton.js';
import { HomeTopBar } from './HomeTopBar.js';

const STATUS_BAR_FADE = { inputRange: [0, 60], outputRange: [0, 1], extrapolate: 'clamp' };

export function HomeScreen() {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const homeQuery = useHomeQuery();
  // Read alongside homeQuery, because a prompt that loads later would move the buttons below it.
  const { schedule } = useGad7Schedule();
  const isMotionReduced = useReducedMotion();
  const scrollOffset = useAnimatedValue(0);
  const scrollViewRef = useRef(null);

  function scrollToRoom() {
    scrollViewRef.current.scrollTo({ y: 0, animated: !isMotionReduced });
  }

  return (
    <Screen isFullBleed isScrollable={false} hasBottomBar={false}>
      <Animated.ScrollView
        ref={scrollViewRef}
        bounces={false}
        scrollEventThrottle={16}
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { y: scrollOffset } } }], {
          useNativeDriver: true,
        })}
        contentContainerStyle={styles.content}
      >
        <HomeTopBar homeState={homeQuery.data} />
        <QueryView query={homeQuery} skeleton={<HomeSkeleton />}>
          {(homeState) =>
            homeState && (
              <>
                <PetRoom homeState={homeState} onCelebrate={scrollToRoom} />
                <HomeSections homeState={homeState} gad7Schedule={schedule} />
              </>
            )
          }
        </QueryView>
      </Animated.ScrollView>
      <Animated.View
        style={[
          styles.statusBarBackground,
          { height: insets.top, opacity: scrollOffset.interpolate(STATUS_BAR_FADE) },
        ]}
      />
    </Screen>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    content: { flexGrow: 1 },
    statusBarBackground: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      backgroundColor: colors.background,
      pointerEvents: 'none',
    },
  });
