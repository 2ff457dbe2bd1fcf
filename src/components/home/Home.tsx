import {playingLeg} from '../../climb/legs';
import {streakOn} from '../../climb/history/streak';
import type {Climb, LocalDate} from '../../climb/types';
import {windowStatus} from '../../climb/sets/window';
import {FirstTip} from './FirstTip';
import {describeGoal, type Offer} from './goal';
import {GoalCard} from './GoalCard';
import {HomeFrame} from './HomeFrame';
import {HomeLinks, type HomeLink} from './HomeLinks';
import {HomeTopBar} from './HomeTopBar';
import {WindowCard} from './WindowCard';

interface HomeProps {
  climb: Climb;
  today: LocalDate;
  isUnlocked: boolean;
  onContinue(): void;
  onOffer(offer: Offer): void;
  onWindow(): void;
  onOpen(link: HomeLink): void;
  onSwitch(): void;
  onDismissTip(): void;
}

export function Home({
  climb,
  today,
  isUnlocked,
  onContinue,
  onOffer,
  onWindow,
  onOpen,
  onSwitch,
  onDismissTip,
}: HomeProps) {
  const {climber, standing, streak} = climb;
  return (
    <HomeFrame
      standing={standing}
      leg={playingLeg(standing, isUnlocked)}
      topBar={
        <HomeTopBar
          name={climber.name}
          streakDays={streakOn(streak, today)}
          onSwitch={onSwitch}
        />
      }>
      <GoalCard
        goal={describeGoal(climb, isUnlocked)}
        onContinue={onContinue}
        onOffer={onOffer}
      />
      <WindowCard
        status={windowStatus(climb, today, isUnlocked)}
        set={climb.window}
        onPress={onWindow}
      />
      {!climber.hasSeenTip && <FirstTip onDismiss={onDismissTip} />}
      <HomeLinks onOpen={onOpen} />
    </HomeFrame>
  );
}
