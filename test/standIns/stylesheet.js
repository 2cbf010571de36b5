// Jest cannot read CSS, so this empty module takes the stylesheet's place.
