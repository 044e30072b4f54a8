import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Recording } from '../../domain/recordings';
import type { PlayerStatus } from '../../services/player';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { loadRecordingUri } from '../../store/recordings/thunks';

type PlaybackState = PlayerStatus['state'] | 'loading' | 'downloadFailed';

/** Plays `recording` from the time that its caller mounts until it unmounts. */
export function useRecordingPlayback(recording: Recording) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { player } = useServices();
  const [state, setState] = useState<PlaybackState>('loading');
  const [positionMs, setPositionMs] = useState(0);
  const uriRef = useRef<string | null>(null);
  const isMountedRef = useRef(false);

  function handleStatus(status: PlayerStatus) {
    const isOver = status.state === 'ended' || status.state === 'failed';
    if (isOver) player.stop();
    setState(status.state);
    setPositionMs(isOver ? 0 : status.positionMs);
  }

  function startPlayer(uri: string, startMs: number) {
    uriRef.current = uri;
    if (!isMountedRef.current) return;
    const title = t('common.page', { page: recording.page });
    const metadata = { title, artist: t('recordings.lockScreenArtist') };
    player.play({ uri, startMs, speed: 1, metadata, onStatus: handleStatus });
  }

  function playFrom(startMs: number) {
    if (uriRef.current) return startPlayer(uriRef.current, startMs);
    dispatch(loadRecordingUri(recording)).then(
      (uri) => startPlayer(uri, startMs),
      () => setState(recording.remoteKey === null ? 'failed' : 'downloadFailed'),
    );
  }

  const playFromStart = useEffectEvent(() => playFrom(0));
  useEffect(() => {
    isMountedRef.current = true;
    playFromStart();
    return () => {
      isMountedRef.current = false;
      player.stop();
    };
  }, [player]);

  return {
    state,
    positionMs,
    play() {
      setState(uriRef.current ? 'playing' : 'loading');
      playFrom(positionMs);
    },
    pause() {
      player.pause();
      setState('paused');
    },
    seekTo(targetMs: number) {
      const clampedMs = Math.min(Math.max(targetMs, 0), recording.durationSec * 1000);
      setPositionMs(clampedMs);
      if (state === 'playing') playFrom(clampedMs);
    },
  };
}
