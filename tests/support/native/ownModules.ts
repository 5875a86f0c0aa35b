// Doubles of the modules in src/services/native-modules.

export const ringer = {
  overLockScreen: 'no' as 'no' | 'while-ringing' | 'during-call',
  /** Names by id. */
  channels: new Map<string, string>(),

  nativeModule: {
    async createRingChannel(id: string, name: string) {
      ringer.channels.set(id, name);
    },
    async ringOverLockScreen() {
      ringer.overLockScreen = 'while-ringing';
    },
    async stayOverLockScreen() {
      ringer.overLockScreen = 'during-call';
    },
    async leaveLockScreen() {
      ringer.overLockScreen = 'no';
    },
  },

  reset() {
    ringer.overLockScreen = 'no';
    ringer.channels.clear();
  },
};

export const launchLink = {
  url: null as string | null,

  nativeModule: {
    async take() {
      const { url } = launchLink;
      launchLink.url = null;

      return url;
    },
  },

  reset() {
    launchLink.url = null;
  },
};

export const backgroundTasks = {
  running: 0,

  nativeModule: {
    begin() {
      backgroundTasks.running += 1;
    },
    end() {
      backgroundTasks.running -= 1;
    },
  },

  reset() {
    backgroundTasks.running = 0;
  },
};
