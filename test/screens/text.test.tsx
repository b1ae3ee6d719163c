import { Text } from '@prumo/frontend/components/common/Text';
import { textScales, withTextScale } from '@prumo/frontend/constants/terminal-theme';
import { themes } from '@prumo/frontend/constants/theme';
import { render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'react-native-paper';

test.each([
  ['normal', { fontSize: 14, lineHeight: 20 }],
  ['largest', { fontSize: 21, lineHeight: 30 }],
])('text follows a terminal’s %s size', (size, style) => {
  render(
    <ThemeProvider theme={withTextScale(themes.light, textScales[size])}>
      <Text>Ana Souza</Text>
    </ThemeProvider>,
  );
  expect(screen.getByText('Ana Souza')).toHaveStyle(style);
});
