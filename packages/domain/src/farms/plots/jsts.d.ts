// jsts ships its declarations in a folder that its module paths do not lead to, and types everything as `any`.
declare module 'jsts/org/locationtech/jts/geom/Geometry.js' {
  export default class Geometry {
    isEmpty(): boolean;
  }
}

declare module 'jsts/org/locationtech/jts/geom/GeometryFactory.js' {
  export default class GeometryFactory {
    getSRID(): number;
  }
}

declare module 'jsts/org/locationtech/jts/io/GeoJSONReader.js' {
  import type Geometry from 'jsts/org/locationtech/jts/geom/Geometry.js';
  import type GeometryFactory from 'jsts/org/locationtech/jts/geom/GeometryFactory.js';
  export default class GeoJSONReader {
    constructor(factory: GeometryFactory);
    read(geoJson: object): Geometry;
  }
}

declare module 'jsts/org/locationtech/jts/operation/valid/IsValidOp.js' {
  import type Geometry from 'jsts/org/locationtech/jts/geom/Geometry.js';
  export default class IsValidOp {
    constructor(geometry: Geometry);
    getValidationError(): { getErrorType(): number; getCoordinate(): { x: number; y: number } } | null;
  }
}

declare module 'jsts/org/locationtech/jts/operation/valid/TopologyValidationError.js' {
  const TopologyValidationError: { SELF_INTERSECTION: number; RING_SELF_INTERSECTION: number };
  export default TopologyValidationError;
}

declare module 'jsts/org/locationtech/jts/io/GeoJSONWriter.js' {
  import type Geometry from 'jsts/org/locationtech/jts/geom/Geometry.js';
  export default class GeoJSONWriter {
    write(geometry: Geometry): { type: string };
  }
}

declare module 'jsts/org/locationtech/jts/operation/overlay/OverlayOp.js' {
  import type Geometry from 'jsts/org/locationtech/jts/geom/Geometry.js';
  const OverlayOp: { intersection(one: Geometry, other: Geometry): Geometry };
  export default OverlayOp;
}

declare module 'jsts/org/locationtech/jts/operation/buffer/BufferOp.js' {
  import type Geometry from 'jsts/org/locationtech/jts/geom/Geometry.js';
  const BufferOp: { bufferOp(geometry: Geometry, distance: number): Geometry };
  export default BufferOp;
}
