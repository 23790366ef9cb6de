export default {
    appName: 'Bus Board',
    common: {
        back: 'Back',
        cancel: 'Cancel',
        close: 'Close',
        demo: 'Demo',
        retry: 'Try again',
        save: 'Save',
    },
    storage: {
        unreadable: 'Some stored settings could not be read. A copy of them is kept on this device.',
        unwritable: 'This change could not be stored. Free some space on this device.',
    },
};
