// Loaded into a server process with --import: its clock starts at CLOCK_START and runs on from there.
const realNow = Date.now;
const shift = Date.parse(process.env.CLOCK_START) - realNow();
Date.now = () => realNow() + shift;
