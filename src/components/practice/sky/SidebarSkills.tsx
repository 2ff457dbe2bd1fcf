import {useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {skillState} from '../../../climb/practice/skills';
import type {Leg} from '../../../course/route';
import {useClimb} from '../../../hooks/useClimb';
import {FixedRoom} from '../parts/FixedRoom';
import {SkillStatus} from '../parts/SkillStatus';

interface SidebarSkillsProps {
  leg: Leg;
  skillId?: string;
}

/** The leg's skills. Where they overflow, the list starts at the end that holds the current one. */
export function SidebarSkills({leg: {skills}, skillId}: SidebarSkillsProps) {
  const climb = useClimb();
  const scroller = useRef<ScrollView>(null);

  function showCurrent() {
    if (skills.findIndex(({id}) => id === skillId) >= skills.length / 2) {
      scroller.current?.scrollToEnd({animated: false});
    }
  }

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      onContentSizeChange={showCurrent}
      style={styles.list}>
      <FixedRoom>
        <View role="list">
          {skills.map(({id, title}) => (
            <SkillStatus
              key={id}
              title={title}
              state={skillState(climb, id)}
              isCurrent={id === skillId}
              isOnScenery
            />
          ))}
        </View>
      </FixedRoom>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1},
});
