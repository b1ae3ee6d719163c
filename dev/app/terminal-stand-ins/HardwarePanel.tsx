import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { sampleBadges } from '../../server/sample/badges';
import { bench } from './hardware';
import { PaperSlip } from './PaperSlip';

const tags = [...sampleBadges, { name: 'Blank', nfcTagId: '04FFEE0000AA' }];

function Key({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.key, pressed && styles.pressed]}
    >
      <Text style={styles.text}>{label}</Text>
    </Pressable>
  );
}

/** The developer's hands and ears. It appears once the app listens for a tag. */
export function HardwarePanel() {
  const { listener, printerOn, slip, spoken, tone, vibration } = useStore(bench);
  const [open, setOpen] = useState(false);
  if (!listener && !open) return null;

  return (
    <View role="complementary" aria-label="Stand-in hardware" style={styles.panel}>
      <Key label={open ? 'Hide hardware' : 'Hardware'} onPress={() => setOpen(!open)} />
      {open && (
        <ScrollView contentContainerStyle={styles.body}>
          <Text style={styles.text}>{listener ? 'Tap a tag' : 'Nothing is reading tags'}</Text>
          <View style={styles.tags}>
            {tags.map(({ name, nfcTagId }) => (
              <Key
                key={nfcTagId}
                label={`${name.split(' ')[0]} tag`}
                onPress={() => listener?.onTag(nfcTagId)}
              />
            ))}
          </View>
          <Text style={styles.text}>Spoken: {spoken.join(' ') || 'nothing'}</Text>
          <Text style={styles.text}>
            Tone: {tone ?? 'none'} · Vibration: {vibration ?? 'none'}
          </Text>
          <Key
            label={`Switch the printer ${printerOn ? 'off' : 'on'}`}
            onPress={() => bench.setState({ printerOn: !printerOn })}
          />
          {slip && <PaperSlip lines={slip} />}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    left: 0,
    top: 92,
    zIndex: 100,
    maxHeight: '85%',
    borderRadius: 6,
    backgroundColor: '#20242B',
  },
  body: { width: 330, padding: 10, gap: 8 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  key: { paddingHorizontal: 10, paddingVertical: 7, borderRadius: 6, backgroundColor: '#3B4350' },
  pressed: { opacity: 0.6 },
  text: { color: 'white', fontSize: 12 },
});
