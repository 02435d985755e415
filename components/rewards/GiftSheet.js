import { getDecorItem } from '../../domain/decor.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useHomeQuery } from '../../hooks/useHomeQuery.js';
import { countCalendarDays } from '../../utils/dates.js';
import { formatLocalDate } from '../../utils/formatting.js';
import { Button, Notice, Sheet, SheetIntro } from '../ui/index.js';
import { GiftReveal } from './GiftReveal.js';
import { useGiftOpening } from './useGiftOpening.js';

/** nextGiftDate is later than tomorrow after westward travel or a clock correction. */
function getAlreadyClaimedText(homeState) {
  if (homeState && countCalendarDays(homeState.localDate, homeState.nextGiftDate) > 1) {
    const dateLabel = formatLocalDate(homeState.nextGiftDate, 'medium');
    return {
      title: 'Already opened',
      message: `Your phone’s date moved back, so the next gift arrives on ${dateLabel}.`,
    };
  }
  return {
    title: 'Come back tomorrow',
    message: 'You’ve opened today’s gift. The next one is being wrapped.',
  };
}

function getGiftText({ gift, isRevealed, homeState }) {
  if (gift === null) {
    return getAlreadyClaimedText(homeState);
  }
  if (!isRevealed) {
    return { title: 'Something for you', message: 'Just for stopping by.' };
  }
  if (gift.decorId) {
    return { title: getDecorItem(gift.decorId).name, message: 'A rare find, and yours to keep.' };
  }
  return { title: `${gift.coins} coins for you`, message: 'Just for stopping by.' };
}

export function GiftSheet({ navigation }) {
  const { gift, progress, isRevealed, hasError, openGift } = useGiftOpening();
  const homeState = useHomeQuery().data;
  const { title, message } = getGiftText({ gift, isRevealed, homeState });
  useAnnouncement(title, isRevealed || gift === null);

  function renderAction() {
    if (hasError) {
      return <Button label="Try again" onPress={openGift} />;
    }
    if (isRevealed && gift.decorId) {
      const openPreview = () => navigation.replace('DecorPreview', { decorId: gift.decorId });
      return <Button label="See it in the room" onPress={openPreview} />;
    }
    const variant = isRevealed ? 'primary' : 'secondary';
    return <Button variant={variant} label="Done" onPress={() => navigation.goBack()} />;
  }

  return (
    <Sheet onClose={navigation.goBack} action={renderAction()}>
      <GiftReveal gift={gift} progress={progress} isRevealed={isRevealed} />
      <SheetIntro overline="Daily gift" title={title} message={message} />
      {hasError && <Notice tone="red" message="The gift didn’t open, but it’s still yours." />}
    </Sheet>
  );
}
