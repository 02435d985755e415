import { G, Path } from 'react-native-svg';

export function IntenseExerciseArtwork() {
  return (
    <>
      <Path
        d="M72 54H94M62 68H90M76 82H92"
        stroke="#8FCBBE"
        strokeWidth={5}
        strokeLinecap="round"
        opacity={0.6}
      />
      <G transform="rotate(-8 155 70)">
        <Path
          d="M105 82C101 66 104 50 108 39Q111 35 115 40Q126 52 139 38Q143 30 149 35C160 50 176 60 196 65Q211 69 211 82Z"
          fill="#E8A488"
        />
        <Path d="M105 82C102 70 103 60 105 51Q122 60 124 82Z" fill="#C4614B" />
        <Path d="M183 82Q184 70 194 64.5Q211 68 211 82Z" fill="#C4614B" />
        <Path
          d="M156 45L147 53M165 53L157 61M175 59L168 67"
          stroke="#F3EFE6"
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Path d="M102 80H213Q215 95 198 95H110Q100 95 102 80Z" fill="#F3EFE6" />
        <Path d="M112 87.5H150" stroke="#D9AC55" strokeWidth={4} strokeLinecap="round" />
      </G>
    </>
  );
}
