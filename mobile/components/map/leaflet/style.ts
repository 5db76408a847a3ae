import { colors, fonts } from '@/constants/theme';

const pill = `font:11px/16px ${fonts.semibold},sans-serif;color:${colors.muted};white-space:nowrap`;

/** The few rules that our maps need. Leaflet's own sheet would hold up the first paint of every page. */
export const MAP_STYLE = `
.leaflet-container{overflow:hidden;touch-action:pan-x pan-y;user-select:none;-webkit-user-select:none;-webkit-tap-highlight-color:transparent}
.leaflet-container:focus-visible{outline:none}
.leaflet-container:focus-visible::after{content:"";position:absolute;inset:0;z-index:900;border:2px solid ${colors.ink};border-radius:16px;pointer-events:none}
.leaflet-pane,.leaflet-layer,.leaflet-tile,.leaflet-tile-container,.leaflet-marker-icon,.leaflet-pane>svg{position:absolute;left:0;top:0;pointer-events:none}
.leaflet-map-pane{z-index:1}.leaflet-tile-pane{z-index:2}.leaflet-overlay-pane{z-index:3}.leaflet-marker-pane{z-index:4}
.leaflet-container .leaflet-tile,.leaflet-container svg{max-width:none}
.leaflet-tile{visibility:hidden}.leaflet-tile-loaded{visibility:inherit}
.leaflet-zoom-animated{transform-origin:0 0}
.leaflet-zoom-anim .leaflet-zoom-animated{transition:transform .25s cubic-bezier(0,0,.25,1)}
.leaflet-grab{cursor:grab}.leaflet-dragging .leaflet-grab{cursor:grabbing}
.leaflet-bottom.leaflet-left{position:absolute;z-index:5;left:12px;bottom:calc(var(--covered) + 12px);pointer-events:none}
.leaflet-control-scale-line{${pill};box-sizing:border-box;padding:0 5px;border:2px solid ${colors.muted};border-top:0;background:${colors.white}cc}
.map-pin>*{width:max-content;position:absolute;transform:translate(-50%,-50%)}
.map-pin *{pointer-events:none!important}
.map-ring-label>*{${pill};position:absolute;transform:translate(-50%,-50%);padding:0 6px;border-radius:8px;background:${colors.white}}
`;
