// One program draws every lit surface. three's standard material would need a prefiltered environment map,
// which takes most of the first frame's time.

export const VERTEX_SHADER = /* glsl */ `
uniform mat4 shadowMatrix;
// Sampling at the centroid keeps the normals of 2 mm corners from sparkling at a distance.
centroid varying vec3 surfaceNormal;
varying vec3 surfacePosition;
varying vec3 shadowPosition;
varying vec2 surfaceUv;

const float SHADOW_NORMAL_BIAS = 0.008;

void main() {
  surfacePosition = (modelMatrix * vec4(position, 1.0)).xyz;
  surfaceNormal = normal;
  surfaceUv = uv;
  shadowPosition = (shadowMatrix * vec4(surfacePosition + normal * SHADOW_NORMAL_BIAS, 1.0)).xyz;
  gl_Position = projectionMatrix * viewMatrix * vec4(surfacePosition, 1.0);
}`;

export const FRAGMENT_SHADER = /* glsl */ `
uniform sampler2DShadow shadowMap;
uniform sampler2D colorMap;
uniform sampler2D panorama;
uniform bool hasColorMap;
uniform vec3 color;
uniform float metalness;
uniform float roughness;
uniform float opacity;
uniform vec3 sunDirection;
uniform float sunIntensity;
uniform float gardenRadius;
centroid varying vec3 surfaceNormal;
varying vec3 surfacePosition;
varying vec3 shadowPosition;
varying vec2 surfaceUv;

// In linear light. The bounce is from sunlit paving.
const vec3 SUN_COLOR = vec3(1.1, 1.05, 0.96);
const vec3 SKY_COLOR = vec3(0.38, 0.41, 0.48);
const vec3 BOUNCE_COLOR = vec3(0.6, 0.57, 0.52);
const vec3 PAVING_COLOR = BOUNCE_COLOR * 1.8;
const vec3 OPEN_SKY_DIRECTION = vec3(-0.5, 0.0, 0.87);
const float DIELECTRIC_REFLECTANCE = 0.04;
const float PANORAMA_BRIGHTNESS = 1.5;
const float HORIZON_V = 0.75;
const float HORIZON_HEIGHT = 1.7;
const float SKY_DISTANCE = 135.0;
const float SHADOW_BLUR = 0.0014;
const vec2 SHADOW_SAMPLES[6] = vec2[](
  vec2(-0.75, -0.15), vec2(-0.45, 0.45), vec2(-0.15, -0.75), vec2(0.15, 0.75), vec2(0.45, -0.45), vec2(0.75, 0.15)
);

// Samples cover the pixel as well as the penumbra, so distant stripes fade instead of forming moiré.
float getSunVisibility() {
  mat2x3 footprint = mat2x3(dFdx(shadowPosition), dFdy(shadowPosition));
  footprint[0] *= max(1.0, SHADOW_BLUR / max(length(footprint[0]), 1e-7));
  footprint[1] *= max(1.0, SHADOW_BLUR / max(length(footprint[1]), 1e-7));
  if (shadowPosition != clamp(shadowPosition, 0.0, 1.0)) return 1.0;
  float sum = 0.0;
  for (int index = 0; index < SHADOW_SAMPLES.length(); index++) {
    sum += textureLod(shadowMap, shadowPosition + footprint * SHADOW_SAMPLES[index], 0.0);
  }
  return sum / float(SHADOW_SAMPLES.length());
}

// The image repeats eight times around the horizon.
vec3 samplePanorama(vec3 direction, float level) {
  vec2 uv = vec2(atan(direction.z, direction.x + 1e-6) * 8.0 / radians(360.0), 1.0 - HORIZON_V + direction.y * 2.4);
  return textureLod(panorama, uv, level).rgb;
}

// The horizon sinks as the camera rises, as on a hilltop, which keeps the sky behind the pergola.
vec3 getBackdrop(vec3 direction) {
  direction.y += (cameraPosition.y - HORIZON_HEIGHT) / length(cameraPosition + vec3(0.0, HORIZON_HEIGHT, 0.0));
  // Neutral tone mapping subtracts a dielectric's reflection.
  return samplePanorama(direction, 0.0) + DIELECTRIC_REFLECTANCE;
}

vec3 getAmbientLight(vec3 normal) {
  // A brighter side tells a profile's faces apart in the shade.
  float sideLight = 1.0 + 0.16 * dot(normal, OPEN_SKY_DIRECTION);
  float floorOcclusion = 0.35 * (1.0 - abs(normal.y)) * exp(-4.0 * abs(surfacePosition.y));
  return mix(BOUNCE_COLOR, SKY_COLOR, normal.y * 0.5 + 0.5) * sideLight * (1.0 - floorOcclusion);
}

// GGX with Kelemen's visibility term.
float getHighlight(vec3 normal, vec3 toCamera) {
  vec3 halfway = normalize(toCamera + sunDirection);
  float alphaSquared = pow(max(roughness, 0.15), 4.0);
  float cosine = dot(normal, halfway);
  float divisor = (cosine * cosine * (alphaSquared - 1.0) + 1.0) * max(dot(sunDirection, halfway), 0.3);
  return alphaSquared / (4.0 * divisor * divisor);
}

void main() {
  vec3 albedo = hasColorMap ? color * texture(colorMap, surfaceUv).rgb : color;
  vec3 normal = normalize(surfaceNormal);
  vec3 toCamera = normalize(cameraPosition - surfacePosition);
  vec3 sunlight = SUN_COLOR * sunIntensity * max(dot(normal, sunDirection), 0.0) * getSunVisibility();

  vec3 mirrored = reflect(-toCamera, normal);
  vec3 skyReflection = samplePanorama(mirrored, 1.0 + roughness * 16.0) * PANORAMA_BRIGHTNESS;
  vec3 reflection = mix(PAVING_COLOR, skyReflection, smoothstep(-0.35, 0.0, mirrored.y));
  // A satin coating reflects the surroundings' brightness but little of their hue, so its RAL colour stays true.
  reflection = mix(reflection, reflection.ggg, min(1.0, roughness * 2.2));
  vec3 reflectance = mix(vec3(DIELECTRIC_REFLECTANCE), albedo, metalness);
  float gloss = pow(1.0 - roughness, 3.0);
  vec3 fresnel = reflectance + gloss * pow(1.0 - clamp(abs(dot(normal, toCamera)), 0.0, 0.999), 5.0);

  vec3 diffuse = albedo * (1.0 - metalness) * (getAmbientLight(normal) + sunlight);
  vec3 light = diffuse + fresnel * reflection + reflectance * sunlight * getHighlight(normal, toCamera);
  float depth = -dot(surfacePosition, normalize(cameraPosition));
  float fade = length(surfacePosition) > SKY_DISTANCE ? 1.0 : smoothstep(gardenRadius, gardenRadius * 1.15, depth);
  if (fade > 0.0) light = mix(light, getBackdrop(-toCamera), fade);

  gl_FragColor = vec4(light, opacity);
  #include <tonemapping_fragment>
  #include <colorspace_fragment>
}`;
