import type { Scene, SceneMaterial, SceneMesh, TextureName } from '../format';
import { mergeRows } from '../format/merge-rows';
import { getLinearColor } from './convert-material';

/** A tenth of a millimetre. */
const DECIMAL_PLACES = 4;

export function getTexturePath(name: TextureName): string {
  return `textures/${name}.jpg`;
}

function writeTuples(values: Float32Array, tupleSize: number): string {
  const numbers = Array.from(values, (value) => Number(value.toFixed(DECIMAL_PLACES)));
  const tuples: string[] = [];
  for (let offset = 0; offset < numbers.length; offset += tupleSize) {
    tuples.push(`(${numbers.slice(offset, offset + tupleSize).join(',')})`);
  }
  return `[${tuples.join(',')}]`;
}

function writeTextureShaders(path: string, textureName: TextureName, color: string): string {
  return `
    def Shader "Coordinates"
    {
      uniform token info:id = "UsdPrimvarReader_float2"
      string inputs:varname = "st"
      float2 outputs:result
    }
    def Shader "Texture"
    {
      uniform token info:id = "UsdUVTexture"
      asset inputs:file = @${getTexturePath(textureName)}@
      float2 inputs:st.connect = <${path}/Coordinates.outputs:result>
      float4 inputs:scale = (${color}, 1)
      token inputs:sourceColorSpace = "sRGB"
      token inputs:wrapS = "repeat"
      token inputs:wrapT = "repeat"
      float3 outputs:rgb
    }`;
}

function writeMaterial(material: SceneMaterial, index: number): string {
  const path = `/Pergola/Material${index}`;
  const color = getLinearColor(material.color)
    .map((value) => value.toFixed(DECIMAL_PLACES))
    .join(', ');
  const { colorTexture } = material;
  return `
  def Material "Material${index}"
  {
    token outputs:surface.connect = <${path}/Surface.outputs:surface>
    def Shader "Surface"
    {
      uniform token info:id = "UsdPreviewSurface"
      color3f inputs:diffuseColor${colorTexture ? `.connect = <${path}/Texture.outputs:rgb>` : ` = (${color})`}
      float inputs:metallic = ${material.metalness}
      float inputs:roughness = ${material.roughness}
      float inputs:opacity = ${material.opacity}
      token outputs:surface
    }${colorTexture ? writeTextureShaders(path, colorTexture, color) : ''}
  }`;
}

function writeMesh({ rows, material }: SceneMesh, index: number): string {
  const { positions, normals, uvs, indices } = mergeRows(rows);
  return `${writeMaterial(material, index)}
  def Mesh "Mesh${index}" (
    prepend apiSchemas = ["MaterialBindingAPI"]
  )
  {
    int[] faceVertexCounts = [${new Uint8Array(indices.length / 3).fill(3).join(',')}]
    int[] faceVertexIndices = [${indices.join(',')}]
    point3f[] points = ${writeTuples(positions, 3)}
    normal3f[] normals = ${writeTuples(normals, 3)} (
      interpolation = "vertex"
    )
    texCoord2f[] primvars:st = ${writeTuples(uvs, 2)} (
      interpolation = "vertex"
    )
    uniform token subdivisionScheme = "none"
    rel material:binding = </Pergola/Material${index}>
  }`;
}

/** The scene as a USD text layer in metres. */
export function writeUsda({ meshes }: Scene): string {
  return `#usda 1.0
(
  defaultPrim = "Pergola"
  metersPerUnit = 1
  upAxis = "Y"
)

def Xform "Pergola" (
  kind = "component"
)
{${meshes.map(writeMesh).join('')}
}
`;
}
