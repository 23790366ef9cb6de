import { arrivalsReport } from '../../launcher/arrivalsReport.js';
import { Fault } from '../../lib/Fault.js';
import { chooseLanguage } from '../../lib/text/index.js';
import { bytesSource } from '../../tests/support/openZip.js';
import { answer, fileBytes, input } from './guest.js';

answer(() => {
    chooseLanguage([input.language]);
    const withSource = (file, work) => work(bytesSource(fileBytes(file)));

    return arrivalsReport(input.flags, { withSource, clock: input.clock }).then(
        report => ({ report }),
        error => ({ fault: Fault.from(error) }),
    );
});
