import { create } from 'zustand';

interface Notice {
  id: number;
  text: string;
  tone: 'success' | 'danger';
}

export const useNotices = create<{ notice: Notice | null }>(() => ({ notice: null }));

/** Shows the app's one snackbar. */
export const notify = (text: string, tone: Notice['tone'] = 'success') =>
  useNotices.setState(({ notice }) => ({ notice: { id: (notice?.id ?? 0) + 1, text, tone } }));

export const clearNotice = () => useNotices.setState({ notice: null });
