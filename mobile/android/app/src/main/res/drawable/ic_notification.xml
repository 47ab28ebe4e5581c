<!-- Written by scripts/generateIcons.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="24" android:viewportHeight="24">
    <group android:scaleX="0.2396" android:scaleY="0.2396" android:translateX="0.50" android:translateY="-0.46">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M5 88a2 2 0 0 1-2-2V42a1 1 0 0 1 1-1h3.5v-6a1 1 0 0 1 1-1h4v-6a1 1 0 0 1 1-1h7a1 1 0 0 1 1 1v6h4a1 1 0 0 1 1 1v6H30a1 1 0 0 1 1 1v44a2 2 0 0 1-2 2h-8V74a4 4 0 0 0-8 0v14zM10 51h3a1.5 1.5 0 0 1 1.5 1.5v6a1.5 1.5 0 0 1-1.5 1.5h-3a1.5 1.5 0 0 1-1.5-1.5v-6a1.5 1.5 0 0 1 1.5-1.5zM21 51h3a1.5 1.5 0 0 1 1.5 1.5v6a1.5 1.5 0 0 1-1.5 1.5h-3a1.5 1.5 0 0 1-1.5-1.5v-6a1.5 1.5 0 0 1 1.5-1.5zM14.5 41a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0 -5 0z" />
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M36 88a2 2 0 0 1-2-2V30c5-1 7-6 7-13v-2a7 7 0 0 1 14 0v2c0 7 2 12 7 13v56a2 2 0 0 1-2 2h-8V74a4 4 0 0 0-8 0v14zM41 36h3a1.5 1.5 0 0 1 1.5 1.5v6a1.5 1.5 0 0 1-1.5 1.5h-3a1.5 1.5 0 0 1-1.5-1.5v-6a1.5 1.5 0 0 1 1.5-1.5zM52 36h3a1.5 1.5 0 0 1 1.5 1.5v6a1.5 1.5 0 0 1-1.5 1.5h-3a1.5 1.5 0 0 1-1.5-1.5v-6a1.5 1.5 0 0 1 1.5-1.5zM41 51h3a1.5 1.5 0 0 1 1.5 1.5v6a1.5 1.5 0 0 1-1.5 1.5h-3a1.5 1.5 0 0 1-1.5-1.5v-6a1.5 1.5 0 0 1 1.5-1.5zM52 51h3a1.5 1.5 0 0 1 1.5 1.5v6a1.5 1.5 0 0 1-1.5 1.5h-3a1.5 1.5 0 0 1-1.5-1.5v-6a1.5 1.5 0 0 1 1.5-1.5zM45 22a3 3 0 1 0 6 0a3 3 0 1 0 -6 0z" />
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M67 88a2 2 0 0 1-2-2V46l12.4-16a2 2 0 0 1 3.2 0L93 46v40a2 2 0 0 1-2 2h-8V74a4 4 0 0 0-8 0v14zM72 51h3a1.5 1.5 0 0 1 1.5 1.5v6a1.5 1.5 0 0 1-1.5 1.5h-3a1.5 1.5 0 0 1-1.5-1.5v-6a1.5 1.5 0 0 1 1.5-1.5zM83 51h3a1.5 1.5 0 0 1 1.5 1.5v6a1.5 1.5 0 0 1-1.5 1.5h-3a1.5 1.5 0 0 1-1.5-1.5v-6a1.5 1.5 0 0 1 1.5-1.5zM76.5 41a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0 -5 0z" />
    </group>
</vector>
