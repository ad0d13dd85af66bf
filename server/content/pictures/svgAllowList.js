const names = (list) => new Set(list.trim().split(/\s+/));

/** Elements that only draw. */
export const ELEMENTS = names(`
  svg g defs symbol use switch style path rect circle ellipse line polyline polygon text tspan textPath image
  linearGradient radialGradient stop pattern clipPath mask marker filter feBlend feColorMatrix
  feComponentTransfer feComposite feDropShadow feFlood feFuncA feFuncB feFuncG feFuncR feGaussianBlur feMerge
  feMergeNode feMorphology feOffset
`);

/** Elements that draw nothing, and so can be left out without changing the picture. */
export const NOTES = names("title desc metadata");

export const TEXT_HOLDERS = names("style text tspan textPath");

/** Attributes that hold a name, which no viewer reads as a style or an address. */
export const NAME_ATTRIBUTES = names("id class in in2 result");

export const ATTRIBUTES = names(`
  style type media version viewBox preserveAspectRatio x y x1 y1 x2 y2 cx cy r rx ry fx fy fr dx dy width height
  d points pathLength transform transform-origin rotate offset opacity color display visibility overflow
  fill fill-opacity fill-rule stroke stroke-width stroke-opacity stroke-linecap stroke-linejoin
  stroke-miterlimit stroke-dasharray stroke-dashoffset paint-order vector-effect shape-rendering
  stop-color stop-opacity gradientUnits gradientTransform spreadMethod patternUnits patternContentUnits
  patternTransform clip-path clip-rule clipPathUnits mask mask-type maskUnits maskContentUnits
  marker-start marker-mid marker-end markerWidth markerHeight markerUnits refX refY orient
  font-family font-size font-style font-weight font-stretch font-variant letter-spacing word-spacing
  text-anchor text-decoration dominant-baseline baseline-shift textLength lengthAdjust startOffset
  systemLanguage requiredExtensions filter filterUnits primitiveUnits color-interpolation-filters
  flood-color flood-opacity stdDeviation mode operator values radius k1 k2 k3 k4 slope intercept
  tableValues amplitude exponent
`);

/** Functions that may appear in styles and attribute values, in lower case. "url" is checked apart. */
export const FUNCTIONS = names(`
  rgb rgba hsl hsla color icc-color var calc matrix translate translatex translatey scale scalex scaley rotate
  skewx skewy blur drop-shadow media and not
`);
