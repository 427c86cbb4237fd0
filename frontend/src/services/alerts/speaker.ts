import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer,
} from 'expo-audio';
import { Vibration } from 'react-native';
import type { SoundName } from './types';

const SOURCES: Record<SoundName, number> = {
  new_order: require('../../../assets/sounds/new_order.wav') as number,
  cancelled: require('../../../assets/sounds/cancelled.wav') as number,
  warning: require('../../../assets/sounds/warning.wav') as number,
};
const BUZZ = [0, 600, 1400];

/** Sound and vibration from the app itself, as opposed to a notification's. */
export class Speaker {
  /** Called again and again, but only while the ring is really playing. */
  onRinging: () => void = () => undefined;

  private readonly players = new Map<SoundName, AudioPlayer>();
  private ringing = false;

  /** Loads the sounds ahead of the first order, so that it does not wait on the network. */
  load(): void {
    for (const name of Object.keys(SOURCES) as SoundName[]) this.player(name);
  }

  /** Call it inside a click: Safari unlocks each sound on its own, by playing it there. */
  unlock(): void {
    this.load();
    for (const player of this.players.values()) {
      player.muted = true;
      player.play();
    }
  }

  ring(): void {
    const player = this.player('new_order');
    if (this.ringing) {
      // A call or a media key may have paused it.
      if (!player.playing) player.play();
      return;
    }
    this.ringing = true;
    this.start(player, true);
    Vibration.vibrate(BUZZ, true);
  }

  stopRinging(): void {
    if (!this.ringing) return;
    this.ringing = false;
    this.player('new_order').pause();
    Vibration.cancel();
  }

  playOnce(name: SoundName): void {
    if (this.ringing && name === 'new_order') return;
    this.start(this.player(name), false);
    if (!this.ringing) Vibration.vibrate(BUZZ);
  }

  private start(player: AudioPlayer, loop: boolean): void {
    player.muted = false;
    player.loop = loop;
    void player.seekTo(0);
    player.play();
  }

  private player(name: SoundName): AudioPlayer {
    const loaded = this.players.get(name);
    if (loaded) return loaded;

    if (this.players.size === 0) {
      void setAudioModeAsync({
        playsInSilentMode: true,
        interruptionMode: 'duckOthers',
      });
    }
    const player = createAudioPlayer(SOURCES[name]);
    if (name === 'new_order') {
      // On the web `player.playing` reads true even when the browser refused. The status does not.
      player.addListener('playbackStatusUpdate', ({ playing, mute }) => {
        if (this.ringing && playing && !mute) this.onRinging();
        // Android resumes by itself whatever was playing when the app left the screen.
        if (!this.ringing && playing && player.loop) player.pause();
      });
    }
    this.players.set(name, player);
    return player;
  }
}
