import { html } from "../../core/html.js";

const ICON_PATHS = {
  training:
    "M6 5h12a2 2 0 0 1 2 2v11a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zM8 3v4M16 3v4M8.5 13l2.5 2.5 4.5-4.5",
  drinks: "M5.5 3.5h13L17 19a1.7 1.7 0 0 1-1.7 1.5H8.7A1.7 1.7 0 0 1 7 19zM6.3 10c4-2.5 7.4 2.5 11.5 0",
  chat: "M6.5 4.5h11a3 3 0 0 1 3 3v6a3 3 0 0 1-3 3H12l-4.5 4v-4h-1a3 3 0 0 1-3-3v-6a3 3 0 0 1 3-3zM8 9h8M8 12.3h5",
  workshops:
    "M12 8.5a3 3 0 1 0-6 0 3 3 0 1 0 6 0M3 19.5c0-6.5 12-6.5 12 0M15.5 5.7a3 3 0 0 1 0 5.6M17.5 14.8c2 .7 3.5 2.2 3.5 4.7",
  certificate: "M17.5 9a5.5 5.5 0 1 0-11 0 5.5 5.5 0 1 0 11 0M8.7 13.5 7.5 21l4.5-2.3 4.5 2.3-1.2-7.5",
  shield:
    "M12 2.5c2.5 1.8 5 2.6 8 2.8V12c0 4.5-3.5 7.8-8 9.5-4.5-1.7-8-5-8-9.5V5.3c3-.2 5.5-1 8-2.8zM8.5 12l2.5 2.5 4.5-5",
};

export const icon = (name) =>
  html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="${ICON_PATHS[name]}" /></svg>`;

const BUBBLES = [
  [152, 430, 9],
  [176, 372, 6],
  [232, 452, 7],
  [250, 396, 11],
  [204, 330, 5],
  [268, 338, 6],
  [196, 478, 4],
  [146, 330, 4],
];

/** A glass of water with ice, lemon and mint, amid ripples in the sponsor's colour. */
export const GLASS = html`
  <svg class="glass" viewBox="0 0 420 580" aria-hidden="true">
    <linearGradient id="water" x2="0" y2="1">
      <stop stop-color="#A5E8F7" />
      <stop offset="1" stop-color="#38B6E8" />
    </linearGradient>
    <g fill="none" stroke="var(--shade)">
      <circle cx="210" cy="320" r="215" fill="var(--shade)" />
      <circle cx="210" cy="320" r="280" stroke-width="44" />
      <circle cx="210" cy="320" r="366" stroke-width="24" />
      <circle cx="210" cy="320" r="450" stroke-width="10" />
    </g>
    <path fill="#4ADE80" d="M150 186C100 170 78 124 86 76c50 14 76 60 64 110z" />
    <path fill="#22B866" d="M152 186c-16-46 0-92 38-118 20 44 6 92-38 118z" />
    <path
      fill="#F0FAFE"
      stroke="#C6E6F3"
      stroke-width="2"
      d="M82 140h256a8 8 0 0 1 8 9l-32 363a30 30 0 0 1-30 28H136a30 30 0 0 1-30-28L74 149a8 8 0 0 1 8-9z"
    />
    <path fill="#CFF1FB" d="M93 204c70 30 150-34 234 0l-6 60H99z" />
    <path
      fill="url(#water)"
      d="M95 222c80-40 150 34 231-6l-26 278a16 16 0 0 1-16 14H136a16 16 0 0 1-16-14z"
    />
    <path
      fill="none"
      stroke="#22B866"
      stroke-width="5"
      stroke-linecap="round"
      d="M124 142q26 20 30 66 0-42 14-66"
    />
    <g fill="#FFF" fill-opacity=".6" stroke="#FFF" stroke-width="3">
      <rect x="134" y="206" width="72" height="72" rx="16" transform="rotate(-16 170 242)" />
      <rect x="222" y="240" width="62" height="62" rx="14" transform="rotate(20 253 271)" />
      ${BUBBLES.map(([x, y, radius]) => html`<circle cx="${x}" cy="${y}" r="${radius}" fill-opacity=".3" />`)}
    </g>
    <path stroke="#FFF" stroke-opacity=".55" stroke-width="9" stroke-linecap="round" d="m118 300 14 176" />
    <g transform="translate(326 140)">
      <circle r="64" fill="#FACC15" />
      <circle r="55" fill="#FFFBE0" />
      ${[0, 1, 2, 3, 4, 5, 6, 7].map((eighth) => html`<path fill="#FDE35A" d="M0-8-15-45q15-7 30 0z" transform="rotate(${eighth * 45 + 12})" />`)}
    </g>
  </svg>
`;
