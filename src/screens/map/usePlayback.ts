import { useEffect, useState } from 'react';

const PLAYBACK_DURATION_MS = 12_000;
const MAX_STEP_DURATION_MS = 700;

interface Playback {
  readonly isPlaying: boolean;
  readonly togglePlayback: () => void;
  readonly stopPlayback: () => void;
}

/** Advances `index` to `lastIndex` in steps. A step waits while `isLoading`, so none is skipped. */
export function usePlayback(
  index: number,
  lastIndex: number,
  isLoading: boolean,
  selectIndex: (index: number) => void,
): Playback {
  const [isPlaying, setIsPlaying] = useState(false);
  if (isPlaying && index >= lastIndex) setIsPlaying(false);

  useEffect(() => {
    if (!isPlaying || isLoading) return;
    const durationMs = Math.min(PLAYBACK_DURATION_MS / lastIndex, MAX_STEP_DURATION_MS);
    const timer = setTimeout(() => selectIndex(index + 1), durationMs);
    return () => clearTimeout(timer);
  }, [isPlaying, isLoading, index, lastIndex, selectIndex]);

  function togglePlayback(): void {
    if (index >= lastIndex) selectIndex(0);
    setIsPlaying(!isPlaying);
  }

  return { isPlaying, togglePlayback, stopPlayback: () => setIsPlaying(false) };
}
