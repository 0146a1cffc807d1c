import bell from "../assets/tones/bell.wav";
import chime from "../assets/tones/chime.wav";
import marimba from "../assets/tones/marimba.wav";
import ping from "../assets/tones/ping.wav";
import urgent from "../assets/tones/urgent.wav";

export const TONE_ASSETS = { chime, bell, marimba, ping, urgent };
