import { StyleSheet, Text, View } from 'react-native';
import type { PrintedLine } from './read-esc-pos';

export function PaperSlip({ lines }: { lines: PrintedLine[] }) {
  return (
    <View role="article" aria-label="Printed slip" style={styles.paper}>
      {lines.map(({ text, kind, bold, large }, index) => (
        <Text
          key={index}
          style={[styles.line, bold && styles.bold, (large || kind === 'qr') && styles.large]}
        >
          {kind === 'qr' ? '▦' : large ? text.trim() : text}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { alignSelf: 'center', backgroundColor: 'white', padding: 8 },
  line: { color: 'black', fontFamily: 'monospace', fontSize: 10 },
  bold: { fontWeight: 'bold' },
  large: { fontSize: 20, textAlign: 'center' },
});
