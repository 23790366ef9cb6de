#!/usr/bin/env node
import { runCommandLine } from '../launcher/commandLine.js';

// Loaded on demand, so that no command waits for another's libraries.
runCommandLine({
    arrivals: async () => (await import('../launcher/arrivalsCommand.js')).arrivalsCommand,
    serve: async () => (await import('../launcher/serveCommand.js')).serveCommand,
    check: async () => (await import('../launcher/checkCommand.js')).checkCommand,
});
