import { listLastPunches, type LastPunch } from '@prumo/core/contracts/oversight/oversight';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { screenIcons } from '../../../constants/screen-icons';
import { useTeamList } from '../../../hooks/oversight/useTeamList';
import { useLayout } from '../../../hooks/useLayout';
import { useTexts } from '../../../hooks/useTexts';
import { dashboardTexts } from '../../../locales/oversight/dashboard';
import { TeamFilter } from '../../choices/TeamFilter';
import { Avatar } from '../../common/Avatar';
import { Callout } from '../../common/Callout';
import { Card } from '../../common/Card';
import { Text } from '../../common/Text';
import { SearchBox } from '../../inputs/SearchBox';
import { PageHead } from '../../layouts/Page';
import { Row, Stack } from '../../layouts/Stack';
import { PageMessage } from '../../layouts/States';
import { PagedList } from '../../lists/PagedList';
import { PinMap } from '../../maps/PinMap';
import { sitesOf } from '../../maps/sites-of';
import { SmallFirmLink } from '../../navigation/PageLink';
import { pinsOf } from './events/pins';
import { PunchCard, THUMBNAIL_SIZE } from './events/PunchCard';
import { PunchDialog } from './events/PunchDialog';
import { PresenceTag } from './PresenceTag';

const PAGE_SIZE = 250;

/** Room under the map for its line of coordinates. */
const CAPTION_HEIGHT = 40;

const pinOf = ({ punch, employeeName }: LastPunch) => (punch ? pinsOf(punch, employeeName) : []);

function PersonCard({ person, onOpen }: { person: LastPunch; onOpen: (punchId: string) => void }) {
  const t = useTexts(dashboardTexts);
  const { punch, state, employeeName } = person;
  if (punch) {
    return (
      <PunchCard punch={punch} onPress={() => onOpen(punch.id)}>
        <PresenceTag state={state} />
      </PunchCard>
    );
  }
  return (
    <Card style={{ flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 }}>
      <Avatar name={employeeName} tone="neutral" size={THUMBNAIL_SIZE} />
      <Stack fill gap={4} align="flex-start">
        <Text variant="titleMedium">{employeeName}</Text>
        <Text tone="neutral">{t('neverPunched')}</Text>
        <PresenceTag state={state} />
      </Stack>
    </Card>
  );
}

export function MonitorScreen() {
  const t = useTexts(dashboardTexts);
  const { roomy } = useLayout();
  const { list, search, setSearch } = useTeamList(listLastPunches, { limit: PAGE_SIZE });
  const [selectedId, setSelectedId] = useState<string>();
  const [openId, setOpenId] = useState<string>();
  const [paneHeight, setPaneHeight] = useState(0);

  const people = list.data ?? [];
  const pins = people.flatMap(pinOf);
  const selected = people.find(({ punch }) => punch && punch.id === selectedId);
  const selection = selected && <PersonCard person={selected} onOpen={setOpenId} />;
  const mapOf = (height: number) =>
    pins.length > 0 ? (
      <PinMap
        pins={pins}
        sites={sitesOf(people.flatMap(({ punch }) => punch ?? []))}
        height={height}
        selectedId={selectedId}
        onSelect={setSelectedId}
      />
    ) : (
      people.length > 0 && <Callout tone="neutral" text={t('noPositions')} />
    );

  return (
    <Row fill gap={0} align="stretch">
      <View style={roomy ? { width: 460 } : { flex: 1 }}>
        <PagedList
          list={list}
          keyOf={({ employeeId }) => employeeId}
          renderItem={(person) => <PersonCard person={person} onOpen={setOpenId} />}
          empty={
            <PageMessage
              icon={screenIcons.Monitor}
              title={t('nobody')}
              text={t('nobodyToMonitor')}
            />
          }
          header={
            <>
              <PageHead
                intro={t('monitorIntro')}
                actions={
                  <>
                    <TeamFilter />
                    <SmallFirmLink to="Employees" />
                  </>
                }
              />
              {!roomy && mapOf(240)}
              {!roomy && selection}
              <SearchBox label={t('searchPeople')} value={search} onChange={setSearch} />
            </>
          }
        />
      </View>
      {roomy && (
        <Stack fill style={{ padding: 24, paddingLeft: 4 }}>
          <ScrollView
            tabIndex={0}
            onLayout={({ nativeEvent }) => setPaneHeight(nativeEvent.layout.height)}
          >
            {paneHeight > CAPTION_HEIGHT && mapOf(paneHeight - CAPTION_HEIGHT)}
          </ScrollView>
          {selection}
        </Stack>
      )}
      {openId ? <PunchDialog punchId={openId} onClose={() => setOpenId(undefined)} /> : null}
    </Row>
  );
}
