// A 60 s conversation, cut from Debian's asterisk-core-sounds-en-g722 (Allison Smith,
// CC-BY-SA-3.0) and asterisk-core-sounds-it-g722 (Carlo Flora, CC-BY-3.0).
import { execFileSync } from 'node:child_process';

const SAMPLE_RATE = 48_000;
const DURATION_SECONDS = 60;
const SAMPLE_COUNT = DURATION_SECONDS * SAMPLE_RATE;
const RAW_FORMAT = ['-f', 'f32le', '-ac', '1', '-ar', String(SAMPLE_RATE)];

const SPEECH_DBFS = -23;
const ROOM_NOISE_DBFS = -60;
const STREET_NOISE_DBFS = SPEECH_DBFS - 10;
const TRAFFIC_PERIOD_SECONDS = 7.5;
const BABBLE_OFFSETS_SECONDS = [5, 23, 41];

// Each side speaks for 43% of the time. `turns` are its start and end times in seconds.
const SPEAKERS = {
  caller: {
    voice: 'en_US_f_Allison',
    noiseSeed: 1,
    turns: '0-6 12.5-16 21-21.7 26-33 38.5-43 51-55',
  },
  callee: {
    voice: 'it_IT_m_Carlo',
    noiseSeed: 2,
    turns: '3-3.6 7.2-11.5 17.2-25 34-37.3 44-50 56-59.5',
  },
};

function runFfmpeg(args, input) {
  return execFileSync('ffmpeg', ['-loglevel', 'error', '-y', ...args], { input, maxBuffer: 1e8 });
}

function decodeSamples(format, input) {
  const output = runFfmpeg(['-f', format, '-i', input, ...RAW_FORMAT, '-']);
  return new Float32Array(new Uint8Array(output).buffer);
}

function scaleToLevel(samples, dbfs) {
  const power = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
  const gain = 10 ** (dbfs / 20) / Math.sqrt(power);
  return samples.map((sample) => sample * gain);
}

function mixTracks(tracks) {
  return tracks.reduce((mix, track) => mix.map((sample, index) => sample + track[index]));
}

function readSpeech({ voice }) {
  const samples = decodeSamples('g722', `/usr/share/asterisk/sounds/${voice}/demo-instruct.g722`);
  return scaleToLevel(samples, SPEECH_DBFS);
}

function listTurns(role) {
  return SPEAKERS[role].turns.split(' ').map((turn) => turn.split('-').map(Number));
}

/** Returns whether `role` has the turn `elapsedSeconds` into the repeating conversation. */
export function isInTurn(role, elapsedSeconds) {
  const seconds = elapsedSeconds % DURATION_SECONDS;
  return listTurns(role).some(([start, end]) => seconds >= start && seconds < end);
}

function cutIntoTurns(speech, turns) {
  const track = new Float32Array(SAMPLE_COUNT);
  let speechOffset = 0;
  for (const turn of turns) {
    const [start, end] = turn.map((seconds) => Math.round(seconds * SAMPLE_RATE));
    track.set(speech.subarray(speechOffset, speechOffset + end - start), start);
    speechOffset += end - start;
  }
  return track;
}

/** Mixes slowly modulated `pinkNoise` with six overlapping voices, at equal power. */
function createStreetNoise(pinkNoise) {
  const radiansPerSample = (2 * Math.PI) / (TRAFFIC_PERIOD_SECONDS * SAMPLE_RATE);
  const traffic = pinkNoise.map(
    (sample, index) => sample * (2 + Math.sin(index * radiansPerSample)),
  );
  const voices = Object.values(SPEAKERS)
    .map(readSpeech)
    .flatMap((speech) =>
      BABBLE_OFFSETS_SECONDS.map((seconds) =>
        pinkNoise.map((_, index) => speech[(index + seconds * SAMPLE_RATE) % speech.length]),
      ),
    );
  return mixTracks([scaleToLevel(traffic, 0), scaleToLevel(mixTracks(voices), 0)]);
}

/** Writes the microphone signal of `role`, 'caller' or 'callee', as a WAV file. */
export function writeConversationAudio(outputPath, { role, isStreet }) {
  const speaker = SPEAKERS[role];
  const noiseSource = `anoisesrc=color=pink:seed=${speaker.noiseSeed}:duration=${DURATION_SECONDS}`;
  const pinkNoise = decodeSamples('lavfi', noiseSource);
  const noise = isStreet
    ? scaleToLevel(createStreetNoise(pinkNoise), STREET_NOISE_DBFS)
    : scaleToLevel(pinkNoise, ROOM_NOISE_DBFS);
  const samples = mixTracks([cutIntoTurns(readSpeech(speaker), listTurns(role)), noise]);
  runFfmpeg([...RAW_FORMAT, '-i', '-', outputPath], samples);
}
